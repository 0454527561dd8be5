import { tapButton } from '../support/controls';
import { exposeDatabaseConnection } from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';
import {
  dragLine,
  enterItems,
  getItemRow,
  openItemsStep,
} from '../support/itemsStep';

test.use({ reducedMotion: 'reduce' });

// Runs in the page, so it can refer only to its parameters.
function insertLines({ databaseDriver }, lineCount) {
  return databaseDriver.connection.runAsync(
    `INSERT INTO lineItem (id, proposalId, position, description, quantity, unitPrice, discountPct, isOptional)
     SELECT key, proposal.id, key, 'Line ' || (key + 1), '1', 1000, '0', 0 FROM proposal, json_each(?)`,
    [JSON.stringify(Array(lineCount).fill(0))],
  );
}

async function openLongList({ page, openApp, evaluateServices, t }, lineCount) {
  await openApp({ configureServices: exposeDatabaseConnection });
  await openItemsStep({ page, t });
  await tapButton(page, 'Close');
  await evaluateServices(insertLines, lineCount);
  await tapButton(page, /^Website redesign/);
  await tapButton(page, 'Edit');
}

/** The list renders more rows as it scrolls. */
function scrollToLastLine(page, description) {
  return expect(async () => {
    await page.getByTestId('drag-handle').last().scrollIntoViewIfNeeded();
    expect(await getItemRow(page, description).count()).toBe(1);
  }).toPass();
}

test('a line added to a list of 50 is scrolled into view', async ({
  page,
  openApp,
  evaluateServices,
  t,
}) => {
  await openLongList({ page, openApp, evaluateServices, t }, 50);

  await tapButton(page, 'Add item');
  await enterItems({ page, t }, [{ description: 'Delivery', unitPrice: 5_00 }]);

  await expect(getItemRow(page, 'Delivery')).toBeInViewport({ ratio: 1 });
});

test('a line stays visible while it is dragged across several screens', async ({
  page,
  openApp,
  evaluateServices,
  t,
}) => {
  await openLongList({ page, openApp, evaluateServices, t }, 70);
  // A FlatList never unmounts its first ten rows.
  await dragLine(page, 11, 60);

  await scrollToLastLine(page, 'Line 70');

  await expect(getItemRow(page, 'Line 12')).toBeInViewport();
});
