import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton, selectPickerOption } from '../../support/controls';
import { injectReadFailure } from '../../support/databaseFaults';
import { renderHistory } from '../../support/historyScreens';

const HISTORY = [
  { amount: 500000, acceptedAt: '2026-03-10T12:00' },
  {
    amount: 120000,
    sentAt: '2026-11-02T12:00',
    acceptedAt: '2026-11-10T12:00',
  },
  { amount: 45000, sentAt: '2026-11-16T12:00', declinedAt: '2026-11-20T12:00' },
  { amount: 70000, currency: 'EUR', acceptedAt: '2026-12-10T12:00' },
];
const NOVEMBER_LABEL = 'November 2026: won £1,200.00, lost £450.00';
const UNANSWERED = { sentAt: '2026-12-16T12:00' };

async function openInsights(entries) {
  const { services } = await renderHistory(entries);
  await pressButton(/^Insights/);
  await screen.findByRole('heading', { name: 'Needs a follow-up' });
  return services;
}

describe('figures', () => {
  test('the tiles show the win rate and the averages', async () => {
    await openInsights(HISTORY);

    expect(screen.getByLabelText('Win rate, 50%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average won, £1,200.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time to decide, 6 days')).toBeOnTheScreen();
  });

  test('each month of the chart has a text alternative', async () => {
    await openInsights(HISTORY);

    expect(screen.getByRole('img', { name: NOVEMBER_LABEL })).toBeOnTheScreen();
  });

  test('the chart can be shown as a table', async () => {
    await openInsights(HISTORY);

    await pressButton('Show as a table');

    expect(screen.getByLabelText(NOVEMBER_LABEL)).toHaveTextContent(
      'Nov 2026£1,200.00£450.00',
    );
  });

  test('a longer period adds earlier wins', async () => {
    await openInsights(HISTORY);

    await userEvent.press(screen.getByRole('radio', { name: '12 months' }));

    expect(await screen.findByText('£6,200.00')).toBeOnTheScreen();
  });

  test('another currency has its own figures', async () => {
    await openInsights(HISTORY);
    await pressButton('Currency, GBP');

    await selectPickerOption('Currency', 'EUR');

    expect(
      await screen.findByLabelText('Average won, €700.00'),
    ).toBeOnTheScreen();
  });

  test('without a decision, the screen says how to get figures', async () => {
    await openInsights([{}]);

    expect(
      screen.getByText(/^Mark a sent proposal as accepted/),
    ).toBeOnTheScreen();
  });

  test('a failed read can be retried', async () => {
    const { services } = await renderHistory(HISTORY);
    await injectReadFailure(services);
    await pressButton(/^Insights/);

    await pressButton('Retry');

    expect(await screen.findByLabelText('Win rate, 50%')).toBeOnTheScreen();
  });
});

describe('follow-ups', () => {
  test.each([
    [UNANSWERED, 'No reply for 24 days'],
    [{ ...UNANSWERED, validUntil: '2027-01-11' }, 'Expires in 2 days'],
  ])('%j is listed with %j', async (entry, expectedReason) => {
    await openInsights([entry]);

    expect(
      screen.getByRole('button', {
        name: `Website redesign, Harbor Coffee Co., ${expectedReason}`,
      }),
    ).toBeOnTheScreen();
  });

  test('Follow up opens an e-mail to the client', async () => {
    const { linking } = await openInsights([
      { ...UNANSWERED, clientEmail: 'maya@harbor.example' },
    ]);

    await pressButton('Follow up, Website redesign');

    await waitFor(() =>
      expect(linking.openUrl).toHaveBeenCalledWith(
        expect.stringContaining('mailto:maya@harbor.example?'),
      ),
    );
  });

  test('a share sheet that fails shows an error', async () => {
    const { fileSharing } = await openInsights([UNANSWERED]);
    fileSharing.shareText.mockRejectedValueOnce(new Error('Share failed'));

    await pressButton('Follow up, Website redesign');

    expect(
      await screen.findByText('The message couldn’t be opened. Try again.'),
    ).toBeOnTheScreen();
  });

  test('a proposal leaves the list once it is decided', async () => {
    await openInsights([UNANSWERED]);
    await pressButton(/No reply for 24 days$/);
    await pressButton('Mark accepted');

    await pressButton('Back');

    expect(await screen.findByText('Nothing right now')).toBeOnTheScreen();
  });

  test('Show more lists those past the first twenty', async () => {
    await openInsights([
      { title: 'Oldest', sentAt: '2026-10-01T12:00' },
      ...Array(20).fill(UNANSWERED),
    ]);

    await pressButton('Show more');

    expect(
      await screen.findByRole('button', { name: 'Follow up, Oldest' }),
    ).toBeOnTheScreen();
  });
});
