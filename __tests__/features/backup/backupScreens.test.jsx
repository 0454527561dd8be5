import { screen, waitFor } from '@testing-library/react-native';
import { saveSettings } from '../../../src/store/slices/settingsSlice';
import { pressButton } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { createScreenStore } from '../../support/screenFixtures';

const REMINDER = 'Some of your work has gone over 30 days without a backup.';
const OLD_CHANGE = { firstChangeSinceBackupAt: '2026-11-01T12:00:00.000Z' };

async function renderAppWithProposal(settings = {}) {
  const { services, addProposal, runThunk } = await createScreenStore();
  await addProposal();
  await runThunk(saveSettings(settings));
  return renderApp(services);
}

async function openSettingsRow(name) {
  await pressButton('Settings');
  await pressButton(name);
}

describe('Back up', () => {
  test('says that the file is not encrypted', async () => {
    await renderAppWithProposal();

    await openSettingsRow('Back up, Never');

    expect(await screen.findByText(/isn’t encrypted/)).toBeOnTheScreen();
  });

  test('shows progress while the file is written', async () => {
    const { services } = await renderAppWithProposal();
    services.fileStorage.createExportFile.mockReturnValue(
      new Promise(() => {}),
    );
    await openSettingsRow('Back up, Never');

    await pressButton('Back up now');
    await waitFor(() =>
      expect(services.fileStorage.createExportFile).toHaveBeenCalled(),
    );

    expect(
      screen.getByRole('progressbar', { name: 'Creating the backup' }),
    ).toBeOnTheScreen();
  });

  test('shares the file before asking whether it was saved', async () => {
    const { services } = await renderAppWithProposal();
    await openSettingsRow('Back up, Never');

    await pressButton('Back up now');

    await screen.findByText('Did you save the backup?');
    expect(services.fileSharing.shareFile).toHaveBeenCalledWith({
      uri: expect.stringContaining('offerleaf-backup-2027-01-09.zip'),
      fileType: 'zip',
    });
  });

  test.each([
    ['Yes, it’s saved', 'Back up, 9 Jan 2027'],
    ['Not yet', 'Back up, Never'],
  ])(
    'after the answer "%s", Settings shows "%s"',
    async (answer, expectedName) => {
      await renderAppWithProposal();
      await openSettingsRow('Back up, Never');
      await pressButton('Back up now');

      await pressButton(answer);
      await pressButton('Back');

      expect(
        await screen.findByRole('button', { name: expectedName }),
      ).toBeOnTheScreen();
    },
  );

  test('reports a file that cannot be written', async () => {
    const { services } = await renderAppWithProposal();
    services.fileStorage.createExportFile.mockRejectedValue(
      new Error('Disk full'),
    );
    await openSettingsRow('Back up, Never');

    await pressButton('Back up now');

    expect(
      await screen.findByText(/^The file couldn’t be created/),
    ).toBeOnTheScreen();
  });
});

describe('the reminder on Home', () => {
  test('stays dismissed after a restart', async () => {
    const { services, unmount } = await renderAppWithProposal(OLD_CHANGE);

    await pressButton('Dismiss');
    unmount();
    await renderApp(services);

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('leads to a backup, which ends it', async () => {
    await renderAppWithProposal(OLD_CHANGE);
    await screen.findByText(REMINDER);
    await pressButton('Back up now');

    await pressButton('Back up now');
    await pressButton('Yes, it’s saved');
    await pressButton('Back');

    await screen.findByRole('heading', { name: 'Proposals' });
    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});

describe('Export as CSV', () => {
  test('has nothing to export without a proposal', async () => {
    await renderApp();

    await openSettingsRow('Export as CSV');

    expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
  });

  test.each([
    [/^Export proposals/, 'offerleaf-proposals-2027-01-09.csv'],
    [/^Export items/, 'offerleaf-items-2027-01-09.csv'],
  ])('%s shares %s', async (buttonName, expectedFileName) => {
    const { services } = await renderAppWithProposal();
    await openSettingsRow('Export as CSV');

    await pressButton(buttonName);

    await waitFor(() =>
      expect(services.fileSharing.shareFile).toHaveBeenCalledWith({
        uri: expect.stringContaining(expectedFileName),
        fileType: 'csv',
      }),
    );
  });
});
