import { screen } from '@testing-library/react-native';
import { STATUS } from '../../../src/domain/status';
import { selectSummaries } from '../../../src/store/slices/historySlice';
import { pressButton, runRowAction } from '../../support/controls';
import { renderHistory } from '../../support/historyScreens';

const findButton = name => screen.findByRole('button', { name });

test('the summary card shows every figure that applies', async () => {
  await renderHistory([
    { amount: 120000, validUntil: '2027-01-10' },
    { amount: 14400, billingPeriod: 'month' },
    { amount: 9600, billingPeriod: 'year' },
    { currency: 'EUR' },
    { declinedAt: '2027-01-05T12:00' },
  ]);

  expect(await findButton(/^Insights, /)).toHaveAccessibleName(
    'Insights, Awaiting reply £1,200.00, + £144.00 a month, + £96.00 a year, + 1 other currency, Win rate 0%, 1 needs a follow-up',
  );
});

test('with one draft, nothing awaits a reply and there is no win rate', async () => {
  await renderHistory([{ status: STATUS.DRAFT, currency: 'EUR' }]);

  expect(await findButton('Insights, Awaiting reply €0.00')).toBeOnTheScreen();
});

test('without a follow-up, the last line of the card names its destination', async () => {
  await renderHistory([{}]);

  expect(screen.getByText('View insights')).toBeOnTheScreen();
});

test('the figures follow a deletion', async () => {
  await renderHistory([{ amount: 120000 }, { amount: 5000 }]);
  await runRowAction(/PR-0001/, 'Delete');

  await pressButton('Delete');

  expect(await findButton('Insights, Awaiting reply £50.00')).toBeOnTheScreen();
});

test('a write does not rebuild the list while the history is covered', async () => {
  await renderHistory([{}]);
  await pressButton(/^Website redesign/);
  selectSummaries.resetRecomputations();

  await pressButton('Mark accepted');

  expect(screen.queryByRole('button', { name: 'Mark accepted' })).toBeNull();
  expect(selectSummaries.recomputations()).toBe(0);
});

test('a change on another screen shows after going back', async () => {
  await renderHistory([{}]);
  await pressButton(/^Website redesign/);
  await pressButton('Mark accepted');

  await pressButton('Back');

  expect(await findButton(/Win rate 100%$/)).toBeOnTheScreen();
  expect(await findButton(/Accepted, PR-0001/)).toBeOnTheScreen();
});
