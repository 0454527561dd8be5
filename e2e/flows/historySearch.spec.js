import { expect, test } from '../support/fixtures';

/** Runs in the page. Each query follows the previous one by a single task, which can interrupt a render. */
async function enterQueries(input, queries) {
  for (const query of queries) {
    input.setRangeText(query, 0, input.value.length);
    input.dispatchEvent(new Event('input', { bubbles: true }));
    await new Promise(resolve => setTimeout(resolve));
  }
}

test('fast typing shows the results of the last query', async ({
  page,
  openApp,
}) => {
  await openApp({ isDemo: true });
  const searchBox = page.getByRole('searchbox');
  await searchBox.fill('booking');
  await expect(page.getByRole('radio', { name: /^All, 1$/ })).toBeVisible();

  await searchBox.evaluate(enterQueries, ['', 'e', '', 'r', '', 's', 'spring']);

  await expect(page.getByText('Spring campaign')).toBeVisible();
  await expect(page.getByText('Booking app')).toBeHidden();
});
