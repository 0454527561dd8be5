/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import { STATUS } from '../../src/domain/status';
import { loadFollowUps } from '../../src/store/thunks/followUpThunks';
import { createSentHistory } from '../support/historyFixtures';

async function getFollowUps(entries, maxCount = 20) {
  const { runThunk } = await createSentHistory(entries);
  return runThunk(loadFollowUps({ today: '2027-01-09', maxCount }));
}

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'on 9 January in %s',
  timeZone => {
    beforeAll(() => globalThis.setTimeZone(timeZone));

    test.each([
      { validUntil: '2027-01-12' },
      { validUntil: '2027-01-08' },
      { validUntil: null, sentAt: '2027-01-02T23:59' },
    ])('%j needs a follow-up', async entry => {
      expect((await getFollowUps([entry])).proposals).toHaveLength(1);
    });

    test.each([
      { validUntil: '2027-01-13' },
      { validUntil: null, sentAt: '2027-01-03T00:00' },
      { validUntil: '2027-01-08', status: STATUS.DRAFT },
      { validUntil: '2027-01-08', acceptedAt: '2026-12-01T12:00' },
    ])('%j needs none', async entry => {
      expect((await getFollowUps([entry])).proposals).toEqual([]);
    });
  },
);

test('those about to expire come first, then the most recently sent', async () => {
  const { proposals } = await getFollowUps([
    { title: 'Expired', sentAt: '2026-10-01T12:00' },
    { title: 'Expires in 3 days', validUntil: '2027-01-12' },
    { title: 'No reply', sentAt: '2026-12-30T12:00' },
    {
      title: 'Expires today',
      sentAt: '2026-09-01T12:00',
      validUntil: '2027-01-09',
    },
  ]);

  expect(proposals.map(({ title }) => title)).toEqual([
    'Expires today',
    'Expires in 3 days',
    'No reply',
    'Expired',
  ]);
});

test('the total count includes those past maxCount', async () => {
  const entry = { validUntil: '2027-01-08' };

  const { proposals, totalCount } = await getFollowUps(
    [entry, entry, entry],
    2,
  );

  expect(proposals).toHaveLength(2);
  expect(totalCount).toBe(3);
});
