import { screen } from '@testing-library/react-native';
import { STATUS } from '../../../src/domain/status';
import { pressButton, runRowAction } from '../../support/controls';
import { injectWriteFailure } from '../../support/databaseFaults';
import { listRowNumbers, renderHistory } from '../../support/historyScreens';

test.each([
  [{}, 'Website redesign, Harbor Coffee Co., £100.00, Sent, PR-0001, Today'],
  [
    { status: STATUS.DRAFT, title: ' ', clientName: '' },
    /^Untitled proposal, No client yet, /,
  ],
  [{ billingPeriod: 'month' }, /, £100.00 a month, /],
  [{ sentAt: '2027-01-08T23:59' }, /, Yesterday$/],
  [{ sentAt: '2027-01-04T12:00' }, /, 4 Jan 2027$/],
  [{ validUntil: '2027-01-13' }, /, Sent, PR-0001/],
  [{ validUntil: '2027-01-12' }, /, Sent, Expires in 3 days, /],
  [{ validUntil: '2027-01-10' }, /, Sent, Expires tomorrow, /],
  [{ validUntil: '2027-01-09' }, /, Sent, Expires today, /],
  [{ validUntil: '2027-01-08' }, /, Sent, Expired, /],
  [{ validUntil: '2027-01-08', status: STATUS.DRAFT }, /, Draft, PR-0001/],
])('the row of %j is named %s', async (entry, expectedName) => {
  await renderHistory([entry]);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('the newest updated proposal comes first', async () => {
  await renderHistory([
    { sentAt: '2027-01-05T12:00' },
    { sentAt: '2027-01-07T12:00' },
    { sentAt: '2027-01-03T12:00' },
  ]);

  expect(listRowNumbers()).toEqual(['PR-0002', 'PR-0001', 'PR-0003']);
});

test('pressing a row opens the proposal', async () => {
  await renderHistory([{}]);

  await pressButton(/^Website redesign/);

  expect(
    await screen.findByRole('heading', { name: 'PR-0001' }),
  ).toBeOnTheScreen();
});

test('a closed row renders no swipe action', async () => {
  await renderHistory([{}]);

  expect(
    screen.queryByText('Duplicate', { includeHiddenElements: true }),
  ).toBeNull();
});

describe('Delete', () => {
  test('removes the row once it is confirmed', async () => {
    await renderHistory([{}]);
    await runRowAction(/PR-0001/, 'Delete');

    await pressButton('Delete');

    expect(await screen.findByText('No proposals yet')).toBeOnTheScreen();
  });

  test('keeps the row when it is cancelled', async () => {
    await renderHistory([{}]);
    await runRowAction(/PR-0001/, 'Delete');

    await pressButton('Cancel');

    expect(
      await screen.findByRole('button', { name: /PR-0001/ }),
    ).toBeOnTheScreen();
  });

  test('keeps the row and shows an error when the write fails', async () => {
    const { services } = await renderHistory([{}]);
    await injectWriteFailure(services);
    await runRowAction(/PR-0001/, 'Delete');

    await pressButton('Delete');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: /PR-0001/ }),
    ).toBeOnTheScreen();
  });
});
