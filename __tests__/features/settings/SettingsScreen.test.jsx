import { screen } from '@testing-library/react-native';
import { saveSettings } from '../../../src/store/slices/settingsSlice';
import {
  fillField,
  pressButton,
  selectPickerOption,
} from '../../support/controls';
import { injectWriteFailure } from '../../support/databaseFaults';
import { renderApp } from '../../support/renderApp';
import { createScreenStore } from '../../support/screenFixtures';
import { changeAppState } from '../../support/systemEvents';

/** The store has one profile and the proposal PR-0001. */
async function openSettings({ isPremium, settings } = {}) {
  const { services, addProposal, runThunk } = await createScreenStore({
    isPremium,
  });
  await addProposal();
  if (settings) await runThunk(saveSettings(settings));
  await renderApp(services);
  await pressButton('Settings');
  return services;
}

async function selectSetting(title, optionLabel) {
  await pressButton(new RegExp(`^${title}`));
  await selectPickerOption(title, optionLabel);
}

describe('the plan', () => {
  test('shows a free user their usage', async () => {
    await openSettings();

    expect(screen.getByLabelText('Proposals, 1 of 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Company profiles, 1 of 1')).toBeOnTheScreen();
  });

  test('opens the subscription page of the store on Manage', async () => {
    const { linking } = await openSettings({ isPremium: true });

    await pressButton('Manage');

    expect(linking.openUrl).toHaveBeenCalledWith(
      'https://store.example/subscriptions',
    );
  });

  test('becomes premium on Restore', async () => {
    const { billing } = await openSettings();
    billing.setPremium(true);

    await pressButton('Restore purchase');

    expect(await screen.findByText('Premium restored')).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });
});

describe('numbering', () => {
  test('skips an issued number in the example', async () => {
    await openSettings({ settings: { nextNumber: 50 } });
    await pressButton('Next number, PR-0050');

    await fillField('Next number', '1');

    expect(await screen.findByText('PR-0002')).toBeOnTheScreen();
    expect(screen.getByText(/already used are skipped/)).toBeOnTheScreen();
  });

  test('counts a proposal that was created since launch', async () => {
    await openSettings();
    await pressButton('Back');
    await pressButton('New proposal');
    await pressButton('Next');
    await screen.findByLabelText('Client name');
    await pressButton('Close');
    await pressButton('Settings');

    await pressButton('Next number, PR-0003');

    expect(screen.getByLabelText('Next number')).toHaveDisplayValue('3');
  });

  test('saves the prefix and the next number', async () => {
    await openSettings();
    await pressButton('Prefix, PR-');
    await fillField('Prefix', 'Q/2027/');
    await fillField('Next number', '120');

    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Next number, Q/2027/0120' }),
    ).toBeOnTheScreen();
  });

  test('keeps the input when the write fails', async () => {
    const services = await openSettings();
    await pressButton('Prefix, PR-');
    await fillField('Prefix', 'Q-');
    await injectWriteFailure(services);

    await pressButton('Save');

    expect(
      await screen.findByText(/^That couldn’t be saved/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Prefix')).toHaveDisplayValue('Q-');
  });
});

describe('display', () => {
  test('applies a language at once', async () => {
    await openSettings();

    await selectSetting('Language', 'Deutsch');

    expect(
      await screen.findByRole('button', { name: 'Sprache, Deutsch' }),
    ).toBeOnTheScreen();
  });

  test('returns to the language of the device', async () => {
    const { getDeviceLocale } = await openSettings({
      settings: { language: 'en' },
    });
    getDeviceLocale.mockReturnValue({
      ...getDeviceLocale(),
      languageCode: 'fr',
    });
    await changeAppState('active');

    await selectSetting('Language', 'Device language');

    expect(
      await screen.findByRole('heading', { name: 'Réglages' }),
    ).toBeOnTheScreen();
  });

  test('applies a date format at once', async () => {
    await openSettings();

    await selectSetting('Date format', '12/31/2027');

    expect(await screen.findByText('01/09/2027')).toBeOnTheScreen();
  });

  test('applies the dark appearance at once', async () => {
    await openSettings();

    await selectSetting('Appearance', 'Dark');

    expect(
      await screen.findByRole('heading', { name: 'Settings' }),
    ).toHaveStyle({ color: '#F4F6FA' });
  });
});

test.each([
  [null, 'Back up, Never'],
  [new Date(2027, 0, 2, 23).toISOString(), 'Back up, 2 Jan 2027'],
])('shows lastBackupAt=%s as "%s"', async (lastBackupAt, name) => {
  await openSettings({ settings: { lastBackupAt } });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test.each([/^Your data lives only on this device/, 'Offerleaf, version 1.0.0'])(
  'shows the text %s',
  async text => {
    await openSettings();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);
