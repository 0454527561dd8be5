import { createRenovationSample } from '../../dev/samples/renovationQuote';
import { expect, test } from '../support/fixtures';
import { enterSections, getItemRow, openItemsStep } from '../support/itemsStep';

test.use({ locale: 'fr-FR', reducedMotion: 'reduce' });

test('the French renovation quote, entered through the screens, reaches its stated totals', async ({
  page,
  openApp,
  t,
}) => {
  await openApp();
  await openItemsStep({ page, t }, { taxRate: '10' });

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
});
