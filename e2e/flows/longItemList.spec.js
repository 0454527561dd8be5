import { tapButton } from '../support/controls';
import { exposeDatabaseConnection } from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';
import { enterItems, getItemRow, openItemsStep } from '../support/itemsStep';

test.use({ reducedMotion: 'reduce' });

// Runs in the page, so it can refer only to its parameters.
function insertLines({ databaseDriver }, lineCount) {
  return databaseDriver.connection.runAsync(
    `INSERT INTO lineItem (id, proposalId, position, description, quantity, unitPrice, discountPct, isOptional)
     SELECT key, proposal.id, key, 'Line ' || (key + 1), '1', 1000, '0', 0 FROM proposal, json_each(?)`,
    [JSON.stringify(Array(lineCount).fill(0))],
  );
}

test('a line added to a list of 50 is scrolled into view', async ({
  page,
  openApp,
  evaluateServices,
  t,
}) => {
  await openApp({ configureServices: exposeDatabaseConnection });
  await openItemsStep({ page, t });
  await tapButton(page, 'Close');
  await evaluateServices(insertLines, 50);
  await tapButton(page, /^Website redesign/);
  await tapButton(page, 'Edit');

  await tapButton(page, 'Add item');
  await enterItems({ page, t }, [{ description: 'Delivery', unitPrice: 5_00 }]);

  await expect(getItemRow(page, 'Delivery')).toBeInViewport({ ratio: 1 });
});
