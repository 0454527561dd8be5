import { screen } from '@testing-library/react-native';
import { saveSettings } from '../../../src/store/slices/settingsSlice';
import { fillField, pressButton, runRowAction } from '../../support/controls';
import { dumpDatabase } from '../../support/databaseFaults';
import {
  findShownJob,
  getSharedJob,
  renderPreview,
} from '../../support/proposalScreens';
import { createScreenStore } from '../../support/screenFixtures';
import { createLineItem } from '../../support/storeFixtures';
import { changeAppState } from '../../support/systemEvents';

test.each([
  ['Q/2027/', 'Q/2027/0001', 'Q-2027-0001.pdf'],
  ['Q #', 'Q #0001', 'Q--0001.pdf'],
  ['КП-', 'КП-0001', 'КП-0001.pdf'],
])(
  'with the prefix "%s", prints %s and shares %s',
  async (numberPrefix, expectedNumber, expectedFileName) => {
    const testStore = await createScreenStore();
    await testStore.runThunk(saveSettings({ numberPrefix }));
    await renderPreview({}, testStore);

    await pressButton('Share');

    expect(getSharedJob(testStore.services)).toMatchObject({
      fileName: expectedFileName,
      html: expect.stringContaining(expectedNumber),
    });
  },
);

test('shows and shares the new price and order after an edit', async () => {
  const { services } = await renderPreview({
    wizardStep: 4,
    lineItems: [
      createLineItem({ description: 'Workshop' }),
      createLineItem({ description: 'Storefront' }),
    ],
  });
  await pressButton('Back');
  await pressButton('Edit');
  await pressButton(/^Workshop/);
  await fillField('Unit price', '120');
  await pressButton('Done');
  await runRowAction(/^Storefront/, 'Move up');

  await pressButton('Preview');
  const shownJob = await findShownJob(services);
  await pressButton('Share');

  expect(shownJob.html).toMatch(/Storefront.+Workshop.+£120\.00/s);
  expect(getSharedJob(services)).toBe(shownJob);
});

test('shares a draft with the current date after its preview was left open overnight', async () => {
  const { services } = await renderPreview();
  services.getCurrentDate.mockReturnValue(new Date(2027, 0, 10, 8));

  await changeAppState('active');
  await findShownJob(services);
  await pressButton('Share');

  expect(getSharedJob(services).html).toContain('10 Jan 2027');
});

test('writes nothing when a shared draft is kept as a draft', async () => {
  const { services } = await renderPreview();
  const rowsBeforeSharing = await dumpDatabase(services);

  await pressButton('Share');
  await pressButton('Keep as draft');

  expect(await dumpDatabase(services)).toEqual(rowsBeforeSharing);
});

test('asks nothing after sharing a proposal that is already Sent', async () => {
  const { services } = await renderPreview({ status: 'Sent' });

  await pressButton('Share');

  expect(services.fileSharing.shareFile).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Did you send it?')).toBeNull();
});

test('disables Share while the share sheet is open', async () => {
  const { services } = await renderPreview();
  services.fileSharing.shareFile.mockReturnValueOnce(new Promise(() => {}));

  await pressButton('Share');

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('prints the PDF that is shown', async () => {
  const { services } = await renderPreview();

  await pressButton('Print');

  expect(services.pdfPrinter.printPdf).toHaveBeenCalledWith(
    'file:///cache/exports/pdf-1/PR-0001.pdf',
  );
});

test.each([
  [
    'Share',
    'fileSharing',
    'shareFile',
    'The PDF couldn’t be shared. Try again.',
  ],
  [
    'Print',
    'pdfPrinter',
    'printPdf',
    'The PDF couldn’t be printed. Try again.',
  ],
])(
  'shows a toast when %s fails',
  async (buttonName, serviceName, methodName, expectedMessage) => {
    const { services } = await renderPreview();
    services[serviceName][methodName].mockRejectedValueOnce(
      new Error('Unavailable'),
    );

    await pressButton(buttonName);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  },
);
