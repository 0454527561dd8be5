import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/controls';
import { renderDetail, renderPreview } from '../../support/proposalScreens';

async function renderFailedPreview() {
  const { services } = await renderDetail();
  services.pdfPrinter.createPdf.mockRejectedValueOnce(
    new Error('Print failed'),
  );
  await pressButton('Preview PDF');
}

test('disables Share and Print while the PDF is being created', async () => {
  const { services } = await renderDetail();
  services.pdfPrinter.createPdf.mockReturnValueOnce(new Promise(() => {}));

  await pressButton('Preview PDF');

  expect(
    screen.getByRole('progressbar', { name: 'Preparing your PDF…' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
});

test('shows the file name, the current page and the page count', async () => {
  const { services } = await renderDetail();
  services.pdfPrinter.createPdf.mockResolvedValueOnce({
    uri: 'file:///PR-0001.pdf',
    pageCount: 3,
  });
  await pressButton('Preview PDF');

  fireEvent(await screen.findByTestId('pdf-view'), 'pageChange', 2);

  expect(
    screen.getByRole('heading', { name: 'PR-0001.pdf' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});

test('exports once on opening', async () => {
  const { services } = await renderPreview();

  expect(services.pdfPrinter.createPdf).toHaveBeenCalledTimes(1);
});

test('shows a toast when the export fails', async () => {
  await renderFailedPreview();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The PDF couldn’t be created. Try again.',
  );
});

test('shows the PDF on Retry after a failed export', async () => {
  await renderFailedPreview();

  await pressButton('Retry');

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test('still offers Share when the viewer cannot show the PDF', async () => {
  await renderPreview();

  fireEvent(
    screen.getByTestId('pdf-view'),
    'error',
    new Error('Render failed'),
  );

  expect(screen.getByText('The preview can’t be shown')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});
