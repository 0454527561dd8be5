import { act, screen, userEvent } from '@testing-library/react-native';
import { pressButton, selectPickerOption } from '../../support/controls';
import { injectWriteFailure } from '../../support/databaseFaults';
import { findShownJob, renderPreview } from '../../support/proposalScreens';

function selectChip(name) {
  return userEvent.press(screen.getByRole('radio', { name }));
}

/** Selects a design whose export stays pending, and returns the function that completes it. */
async function selectPendingDesign({ pdfPrinter }, designName) {
  let resolveExport;
  pdfPrinter.createPdf.mockReturnValueOnce(
    new Promise(resolve => {
      resolveExport = resolve;
    }),
  );
  await selectChip(designName);
  return () =>
    act(async () =>
      resolveExport({ uri: `file:///${designName}.pdf`, pageCount: 1 }),
    );
}

test('stores the chosen design without changing the status', async () => {
  const { getStoredProposal } = await renderPreview({ status: 'Sent' });

  await selectChip('Classic');

  expect(await getStoredProposal()).toMatchObject({
    status: 'Sent',
    documentOptions: { design: 'classic' },
  });
});

test('hides the previous design and disables Share during the next export', async () => {
  const { services } = await renderPreview();

  await selectPendingDesign(services, 'Classic');

  expect(screen.queryByTestId('pdf-view')).toBeNull();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('hides the previous design and disables Share when the next export fails', async () => {
  const { services } = await renderPreview();
  services.pdfPrinter.createPdf.mockRejectedValueOnce(
    new Error('Print failed'),
  );

  await selectChip('Classic');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByTestId('pdf-view')).toBeNull();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('shows and shares the last design when an earlier export finishes later', async () => {
  const { services } = await renderPreview({ status: 'Sent' });
  const completeClassicExport = await selectPendingDesign(services, 'Classic');
  const completeCompactExport = await selectPendingDesign(services, 'Compact');

  await completeCompactExport();
  await completeClassicExport();
  await pressButton('Share');

  expect(screen.getByTestId('pdf-view')).toHaveProp(
    'uri',
    'file:///Compact.pdf',
  );
  expect(services.fileSharing.shareFile).toHaveBeenCalledWith({
    uri: 'file:///Compact.pdf',
    fileType: 'pdf',
  });
});

test('keeps the PDF view mounted across a change of design', async () => {
  const { services } = await renderPreview();
  const pdfView = screen.getByTestId('pdf-view');

  const completeExport = await selectPendingDesign(services, 'Classic');
  await completeExport();

  expect(pdfView).toBeOnTheScreen();
});

test('prints the document with the options chosen in the sheet', async () => {
  const { services } = await renderPreview();
  await pressButton('Document options');

  await userEvent.press(screen.getByRole('switch', { name: 'Cover page' }));
  await userEvent.press(
    screen.getByRole('switch', { name: 'Acceptance block' }),
  );
  await selectChip('Quote');
  await selectChip('US Letter');
  await pressButton('Document language, English');
  await selectPickerOption('Document language', 'Deutsch');
  await pressButton('Done');

  expect(await findShownJob(services)).toMatchObject({
    paperSize: 'Letter',
    metadata: { hasCoverPage: true },
    html: expect.stringMatching(/Kostenvoranschlag.+Unterschrift/s),
  });
});

test('keeps the sheet and its choices when saving them fails', async () => {
  const { services } = await renderPreview();
  await pressButton('Document options');
  await selectChip('Quote');
  await injectWriteFailure(services);

  await pressButton('Done');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /couldn’t be saved/,
  );
  expect(screen.getByRole('radio', { name: 'Quote' })).toBeChecked();
});
