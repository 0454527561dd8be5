import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/controls';
import { renderDetail } from '../../support/proposalScreens';
import { getStepTab } from '../../support/wizardScreens';

/** Presses Share with an export that stays pending, and returns the function that completes it. */
async function startPendingShare({ pdfPrinter }) {
  let resolveExport;
  pdfPrinter.createPdf.mockReturnValueOnce(
    new Promise(resolve => {
      resolveExport = resolve;
    }),
  );
  await pressButton('Share');
  return () => act(async () => resolveExport({ uri: 'file:///PR-0001.pdf' }));
}

test.each(['Sent', 'Accepted', 'Declined'])(
  'warns before editing a proposal that is %s',
  async status => {
    await renderDetail({ status });

    await pressButton('Edit');

    expect(
      screen.getByRole('heading', { name: 'Edit a sent proposal?' }),
    ).toBeOnTheScreen();
  },
);

test('stays on the detail screen when the edit warning is cancelled', async () => {
  await renderDetail({ status: 'Sent' });
  await pressButton('Edit');

  await pressButton('Cancel');

  expect(
    screen.getByRole('button', { name: 'Mark accepted' }),
  ).toBeOnTheScreen();
});

test.each(['Preview PDF', 'Share'])(
  'lists the missing requirements on %s',
  async buttonName => {
    await renderDetail({ clientName: '', lineItems: [] });

    await pressButton(buttonName);

    expect(screen.getByText('Add the client’s name.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one item.')).toBeOnTheScreen();
  },
);

test('opens the wizard at the step of the first missing requirement', async () => {
  await renderDetail({ lineItems: [] });
  await pressButton('Share');

  await pressButton('Finish proposal');

  await screen.findAllByRole('tab');
  expect(getStepTab('Items')).toBeSelected();
});

test('shows a toast and keeps the draft when the export fails', async () => {
  const { services, getStoredProposal } = await renderDetail();
  services.pdfPrinter.createPdf.mockRejectedValueOnce(
    new Error('Print failed'),
  );

  await pressButton('Share');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The PDF couldn’t be created. Try again.',
  );
  expect(await getStoredProposal()).toMatchObject({
    status: 'Draft',
    title: 'Website redesign',
    lineItems: [{ unitPrice: 10000 }],
  });
});

test('opens no share sheet when the user leaves during the export', async () => {
  const { services } = await renderDetail();
  const completeExport = await startPendingShare(services);
  await pressButton('Back');

  await completeExport();

  expect(services.fileSharing.shareFile).not.toHaveBeenCalled();
});

test('asks nothing after sharing a draft that was marked Sent during the export', async () => {
  const { services } = await renderDetail();
  const completeExport = await startPendingShare(services);
  await pressButton('Mark as sent');

  await completeExport();

  expect(services.fileSharing.shareFile).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Did you send it?')).not.toBeOnTheScreen();
});

test('opens the duplicate', async () => {
  await renderDetail();

  await pressButton('Duplicate');

  expect(
    await screen.findByRole('heading', { name: 'PR-0002' }),
  ).toBeOnTheScreen();
});

test('returns to the history after a confirmed deletion', async () => {
  await renderDetail({ status: 'Sent' });
  await pressButton('More actions');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(await screen.findByText('No proposals yet')).toBeOnTheScreen();
});
