import { screen, waitFor } from '@testing-library/react-native';
import {
  createScreenStore,
  createStoreAtFreeLimit,
} from '../../support/screenFixtures';
import { changeAppState } from '../../support/systemEvents';
import { pressButton } from '../../support/controls';
import { renderApp } from '../../support/renderApp';

test('shows a free user how many proposals they have used', async () => {
  const { services, addProposal } = await createScreenStore();
  await addProposal();

  await renderApp(services);

  expect(
    await screen.findByText('You have used 1 of 3 free proposals.'),
  ).toBeOnTheScreen();
});

test('shows the history while the status request is pending', async () => {
  const { services } = await createStoreAtFreeLimit();
  services.billing.pauseCalls();

  await renderApp(services);

  expect(
    await screen.findByRole('button', { name: /^Website/ }),
  ).toBeOnTheScreen();
});

test('keeps premium when the store is unavailable at launch', async () => {
  const { services } = await createStoreAtFreeLimit({ isPremium: true });
  services.billing.setUnavailable(true);
  await renderApp(services);

  await pressButton('New proposal');

  expect(
    await screen.findByRole('heading', { name: 'Who is it from?' }),
  ).toBeOnTheScreen();
});

test('detects a lapse on return to the foreground', async () => {
  const { services } = await createStoreAtFreeLimit({ isPremium: true });
  await renderApp(services);
  services.billing.setPremium(false);

  await changeAppState('active');

  expect(
    await screen.findByText('You have used 3 of 3 free proposals.'),
  ).toBeOnTheScreen();
});

describe('a lapse with four proposals', () => {
  async function renderLapsedApp() {
    const { services, addProposal } = await createStoreAtFreeLimit({
      isPremium: true,
    });
    await addProposal({ title: 'Packaging', status: 'Sent' });
    services.billing.setPremium(false);
    return renderApp(services);
  }

  test('is detected at launch', async () => {
    await renderLapsedApp();

    expect(
      await screen.findByText(
        'You have 4 proposals. The free plan includes 3.',
      ),
    ).toBeOnTheScreen();
  });

  test('is shown above the rows', async () => {
    await renderLapsedApp();
    await screen.findByRole('button', { name: 'Get Premium' });

    const [firstButton] = screen.getAllByRole('button', {
      name: /^(Get Premium|Packaging)/,
    });

    expect(firstButton).toHaveAccessibleName('Get Premium');
  });

  test('keeps the fourth proposal shareable', async () => {
    const { services } = await renderLapsedApp();
    await pressButton(/^Packaging/);

    await pressButton('Share');

    await waitFor(() =>
      expect(services.fileSharing.shareFile).toHaveBeenCalledWith({
        uri: expect.stringMatching(/PR-0004\.pdf$/),
        fileType: 'pdf',
      }),
    );
  });
});
