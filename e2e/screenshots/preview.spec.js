import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openProposal } from '../support/proposalScreens';

test.use({ reducedMotion: 'reduce' });

test('PDF preview', async ({
  page,
  openApp,
  evaluateServices,
  captureScreen,
  t,
}) => {
  const selectDesign = design =>
    page.getByRole('radio', { name: t(`preview.designs.${design}`) }).tap();

  await openApp({ isDemo: true });
  await openProposal(page, 'Booking app');
  await captureScreen('detail-draft');

  await tapButton(page, t('detail.actions.preview'));
  await expect(
    page.frameLocator('[title="PDF page 1"]').locator('h1'),
  ).toBeVisible();
  await captureScreen('preview');

  await tapButton(page, t('preview.options.title'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('preview-options');
  await tapButton(page, t('common.close'));

  await tapButton(page, t('detail.actions.share'));
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen('preview-sent-question');
  await tapButton(page, t('preview.sentQuestion.cancel'));

  await evaluateServices(({ pdfPrinter }) => {
    pdfPrinter.createPdf = () => new Promise(() => {});
  });
  await selectDesign('classic');
  await expect(page.getByText(t('preview.loading'))).toBeVisible();
  await captureScreen('preview-loading');

  await evaluateServices(({ pdfPrinter }) => {
    pdfPrinter.createPdf = () => Promise.reject(new Error('Print failed'));
  });
  await selectDesign('compact');
  await expect(
    page.getByText(t('common.retry'), { exact: true }),
  ).toBeVisible();
  await captureScreen('preview-failure');
});
