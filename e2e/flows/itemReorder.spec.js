import { expect, test } from '../support/fixtures';
import {
  addSectionWithItems,
  dragLine,
  openItemsStep,
} from '../support/itemsStep';

test.use({ reducedMotion: 'reduce' });

function getRows(page) {
  return page.getByRole('button', { name: /, £[\d,.]+$/ });
}

test.beforeEach(async ({ page, openApp, t }) => {
  await openApp();
  await openItemsStep({ page, t });
  await addSectionWithItems({ page, t }, 'Design', [
    { description: 'Sketches', unitPrice: 100_00 },
    { description: 'Layouts', unitPrice: 200_00 },
  ]);
  await addSectionWithItems({ page, t }, 'Build', [
    { description: 'Storefront', unitPrice: 400_00 },
  ]);
});

test('a line is dragged within its section', async ({ page }) => {
  await dragLine(page, 0, 60);
  await page.mouse.up();

  await expect(getRows(page)).toHaveText([
    /^Design£300/,
    /^Layouts/,
    /^Sketches/,
    /^Build£400/,
    /^Storefront/,
  ]);
});

test('a line released exactly on its target is moved', async ({ page }) => {
  const rowHeight = 66;
  // The gesture measures from the first mouse step beyond its activation distance.
  const activationDistance = 12;
  const translatedCell = page.locator(`[style*="translateY(${rowHeight}px)"]`);
  const handle = page.getByTestId('drag-handle').first();
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await dragLine(page, 0, 60);
  await page.mouse.move(
    x + width / 2,
    y + height / 2 + activationDistance + rowHeight,
  );
  await expect(translatedCell).toBeVisible();

  await page.mouse.up();

  await expect(getRows(page)).toHaveText([
    /^Design£300/,
    /^Layouts/,
    /^Sketches/,
    /^Build£400/,
    /^Storefront/,
  ]);
  await expect(translatedCell).toBeHidden();
});

test('a line dragged to another section counts in its subtotal', async ({
  page,
}) => {
  await dragLine(page, 0, 170);
  await page.mouse.up();

  await expect(getRows(page)).toHaveText([
    /^Design£200/,
    /^Layouts/,
    /^Build£500/,
    /^Storefront/,
    /^Sketches/,
  ]);
});
