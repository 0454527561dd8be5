import { screen, userEvent } from '@testing-library/react-native';
import { changeAppState } from '../../support/systemEvents';
import { pressButton } from '../../support/controls';
import { createTestServices, renderApp } from '../../support/renderApp';

async function openPaywall(services = createTestServices()) {
  await renderApp(services);
  await pressButton('Settings');
  await pressButton('Get Premium');
  return services;
}

function getPurchaseButton() {
  return screen.getByRole('button', { name: 'Purchase' });
}

describe('packages', () => {
  test('shows a spinner and disables Purchase while they load', async () => {
    const services = createTestServices();
    services.billing.pauseCalls();

    await openPaywall(services);

    expect(
      screen.getByRole('progressbar', { name: 'Loading prices' }),
    ).toBeOnTheScreen();
    expect(getPurchaseButton()).toBeDisabled();
  });

  test('labels them and preselects the yearly one by period', async () => {
    const services = createTestServices();
    services.billing.getPackages.mockResolvedValue([
      {
        id: 'a',
        title: 'Offerleaf',
        localizedPrice: '5,99 €',
        period: 'month',
      },
      {
        id: 'b',
        title: 'Offerleaf',
        localizedPrice: '44,99 €',
        period: 'year',
      },
    ]);

    await openPaywall(services);

    expect(
      await screen.findByRole('radio', { name: 'Yearly, 44,99 € per year' }),
    ).toBeChecked();
    expect(
      screen.getByRole('radio', { name: 'Monthly, 5,99 € per month' }),
    ).not.toBeChecked();
  });

  test('states the renewal terms of the selected one', async () => {
    await openPaywall();

    await userEvent.press(
      await screen.findByRole('radio', { name: /^Monthly/ }),
    );

    expect(
      screen.getByText(
        'Renews at £4.99 a month until you cancel in the store.',
      ),
    ).toBeOnTheScreen();
  });

  test('reloads them on Purchase after a failure, without purchasing', async () => {
    const services = createTestServices();
    services.billing.setUnavailable(true);
    await openPaywall(services);
    await screen.findByText(/^The prices couldn’t be loaded/);
    services.billing.setUnavailable(false);

    await pressButton('Purchase');

    expect(await screen.findByRole('radio', { name: /^Yearly/ })).toBeChecked();
    expect(services.billing.purchase).not.toHaveBeenCalled();
  });
});

describe('Purchase', () => {
  test('buys the selected package and closes the paywall', async () => {
    const { billing, haptics } = await openPaywall();
    await userEvent.press(
      await screen.findByRole('radio', { name: /^Monthly/ }),
    );

    await pressButton('Purchase');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
    expect(billing.purchase.mock.calls).toEqual([['monthly']]);
    expect(haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  test('is busy and disabled during a slow call', async () => {
    const { billing } = await openPaywall();
    billing.pauseCalls();

    await pressButton('Purchase');

    expect(getPurchaseButton()).toBeBusy();
    expect(getPurchaseButton()).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test('shows no error after a cancellation', async () => {
    const { billing } = await openPaywall();
    billing.setPurchaseOutcome('cancelled');

    await pressButton('Purchase');

    expect(
      await screen.findByRole('button', { name: 'Purchase', disabled: false }),
    ).toBeOnTheScreen();
    expect(billing.purchase).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('explains a purchase that awaits approval', async () => {
    const { billing } = await openPaywall();
    billing.setPurchaseOutcome('pending');

    await pressButton('Purchase');

    expect(
      await screen.findByRole('alert', { name: /waiting for approval/ }),
    ).toBeOnTheScreen();
  });

  test('closes the paywall on foreground after the approval', async () => {
    const { billing } = await openPaywall();
    billing.setPurchaseOutcome('pending');
    await pressButton('Purchase');
    await screen.findByText(/waiting for approval/);
    billing.setPremium(true);

    await changeAppState('active');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('closes the paywall when the store has a subscription', async () => {
    const { billing } = await openPaywall();
    billing.setPremium(true);

    await pressButton('Restore');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test('reports that there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
  });
});

test.each(['Purchase', 'Restore'])(
  '%s shows a toast when the store is unavailable',
  async buttonName => {
    const { billing } = await openPaywall();
    billing.setUnavailable(true);

    await pressButton(buttonName);

    expect(
      await screen.findByText('Store unavailable, try again'),
    ).toBeOnTheScreen();
    expect(getPurchaseButton()).toBeEnabled();
  },
);

test.each([
  ['Terms', 'Payment and renewal'],
  ['Privacy', 'What is stored'],
])('links to the %s screen', async (linkName, expectedHeading) => {
  await openPaywall();

  await userEvent.press(screen.getByRole('link', { name: linkName }));

  expect(
    await screen.findByRole('heading', { name: expectedHeading }),
  ).toBeOnTheScreen();
});
