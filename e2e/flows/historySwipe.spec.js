import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const LEFT_SWIPE = { deltaX: -200 };

test.use({ reducedMotion: 'reduce' });

test.beforeEach(async ({ page, openApp, swipe }) => {
  await openApp({ isDemo: true });
  await swipe(getButton(page, /^Booking app/), LEFT_SWIPE);
});

test('a swipe duplicates a proposal', async ({ page }) => {
  await getButton(page, 'Duplicate').tap();

  await expect(page.getByRole('heading', { name: 'PR-0043' })).toBeVisible();
  await getButton(page, /^Back$/).tap();
  await expect(getButton(page, /^Booking app.*Draft, PR-0043/)).toBeVisible();
});

test('a swipe deletes a proposal after a confirmation', async ({ page }) => {
  await getButton(page, 'Delete').tap();
  await expect(page.getByText('Delete PR-0041?')).toBeVisible();
  await getButton(page, 'Delete').tap();

  await expect(page.getByText('PR-0041 deleted')).toBeVisible();
  await expect(page.getByText('Booking app')).toBeHidden();
});

test('swiping another row closes the open one', async ({ page, swipe }) => {
  const getRowX = async name => (await getButton(page, name).boundingBox()).x;

  await swipe(getButton(page, /^Spring campaign/), LEFT_SWIPE);

  await expect.poll(() => getRowX(/^Spring campaign/)).toBeLessThan(0);
  await expect.poll(() => getRowX(/^Booking app/)).toBe(16);
});
