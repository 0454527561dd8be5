import { createRenovationSample } from '../../dev/samples/renovationQuote';
import { getField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { enterSections, getItemRow, openItemsStep } from '../support/itemsStep';

test.use({ locale: 'fr-FR', reducedMotion: 'reduce' });

test('the French renovation quote, entered through the screens, reaches its stated totals on step 4 and in the PDF', async ({
  page,
  openApp,
  t,
}) => {
  const pdfPage = page.frameLocator('[title="PDF page 1"]').locator('body');
  await openApp();
  await openItemsStep({ page, t }, { taxRate: '10' });
  await tapButton(page, /^EUR · /);
  await tapButton(page, t('common.moreOptions'));
  await getField(page, t('profiles.tax.name')).fill('TVA');
  await tapButton(page, t('common.save'));

  await enterSections({ page, t }, createRenovationSample().content);

  await expect(page.getByLabel(/^Sous-total, 22\s309,90\s€$/)).toBeVisible();
  await expect(
    page.getByLabel(/10\s% sur 19\s157,90\s€, 1\s915,79\s€$/),
  ).toBeVisible();
  await expect(
    page.getByLabel(/20\s% sur 3\s152,00\s€, 630,40\s€$/),
  ).toBeVisible();
  await expect(page.getByLabel(/^Total, 24\s856,09\s€$/)).toBeVisible();
  await expect(
    getItemRow(page, 'Nettoyage de fin de chantier'),
  ).toBeInViewport();

  await tapButton(page, t('wizard.next'));
  await tapButton(page, new RegExp(`^${t('wizard.schedule.add')}`));
  await tapButton(page, /^30 \/ 70/);
  await tapButton(page, t('wizard.previewPdf'));
  await tapButton(page, t('preview.options.title'));
  await page.getByRole('radio', { name: 'Devis' }).tap();
  await tapButton(page, t('common.done'));

  await expect(pdfPage).toContainText('Devis PR-0001');
  await expect(pdfPage).toContainText(
    /TVA 10\s% sur 19\s157,90\s€\s*1\s915,79\s€/,
  );
  await expect(pdfPage).toContainText(/TVA 20\s% sur 3\s152,00\s€\s*630,40\s€/);
  await expect(pdfPage).toContainText(/Total\s*24\s856,09\s€/);
  await expect(pdfPage).toContainText(/30\s%\s*7\s456,83\s€/);
});
