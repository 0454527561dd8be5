import { screen, waitFor } from '@testing-library/react-native';
import { createSqlJsDriver } from '../../../dev/fakes/sqlJsDriver';
import { saveSettings } from '../../../src/store/slices/settingsSlice';
import {
  addPickedFile,
  editBackupDatabase,
  VERSION_1_BACKUP,
} from '../../support/backupFixtures';
import { pressButton } from '../../support/controls';
import { createTestServices, renderApp } from '../../support/renderApp';
import { createScreenStore } from '../../support/screenFixtures';

const RESTORED_ROW = { name: /^Support retainer/ };
const DEVICE_ROW = { name: /^Kitchen fitting/ };

async function openRestoreFromSettings() {
  await pressButton('Settings');
  await pressButton('Restore a backup');
}

async function openRestoreWithProposal() {
  const { services, addProposal } = await createScreenStore();
  await addProposal({ title: 'Kitchen fitting' });
  await renderApp(services);
  await openRestoreFromSettings();
  return services;
}

async function chooseFile(services, bytes = VERSION_1_BACKUP) {
  services.filePicker.pickFile.mockResolvedValue({
    uri: addPickedFile(services, bytes),
  });
  await pressButton('Choose a file');
}

async function confirmRestore() {
  await pressButton('Restore this backup');
  await pressButton('Replace');
}

test('shows the backup’s date and counts beside the device’s', async () => {
  const services = await openRestoreWithProposal();

  await chooseFile(services);

  expect(
    await screen.findByLabelText(
      'Proposals: 1 on this device, 4 in the backup',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^9 Jan 2027, /)).toBeOnTheScreen();
});

test('shows the backup’s date in the chosen date format', async () => {
  const { services, runThunk } = await createScreenStore();
  await runThunk(saveSettings({ dateFormat: 'yyyy-MM-dd' }));
  await renderApp(services);
  await pressButton('Restore a backup');

  await chooseFile(services);

  expect(await screen.findByText(/^2027-01-09, /)).toBeOnTheScreen();
});

test('names the cause of a refusal', async () => {
  const services = await openRestoreWithProposal();

  await chooseFile(
    services,
    await editBackupDatabase('PRAGMA user_version = 99'),
  );

  expect(
    await screen.findByText(/Update the app to restore it/),
  ).toBeOnTheScreen();
});

test('asks before replacing data', async () => {
  const services = await openRestoreWithProposal();
  await chooseFile(services);

  await pressButton('Restore this backup');

  expect(await screen.findByText('Replace your data?')).toBeOnTheScreen();
  expect(services.logoStorage.writeLogo).not.toHaveBeenCalled();
});

test('releases the opened backup on Cancel', async () => {
  const services = await openRestoreWithProposal();
  await chooseFile(services);
  await screen.findByText('Checked and ready to restore.');
  const database =
    await services.databaseDriver.createTemporaryDatabase.mock.results[0].value;
  jest.spyOn(database, 'delete');

  await pressButton('Cancel');

  expect(database.delete).toHaveBeenCalledTimes(1);
});

test('stays on its progress when Back is pressed during a restore', async () => {
  const services = await openRestoreWithProposal();
  services.logoStorage.writeLogo.mockReturnValue(new Promise(() => {}));
  await chooseFile(services);
  await confirmRestore();
  await waitFor(() =>
    expect(services.logoStorage.writeLogo).toHaveBeenCalled(),
  );

  await pressButton('Back');

  expect(
    screen.getByRole('progressbar', { name: 'Restoring your data' }),
  ).toBeOnTheScreen();
});

test('says that nothing was lost when a restore fails', async () => {
  const services = await openRestoreWithProposal();
  services.logoStorage.writeLogo.mockRejectedValue(new Error('Disk full'));
  await chooseFile(services);

  await confirmRestore();

  expect(await screen.findByText(/nothing was lost/)).toBeOnTheScreen();
});

test('shows the figures of the restored data on the history', async () => {
  await chooseFile(await openRestoreWithProposal());

  await confirmRestore();

  expect(
    await screen.findByRole('button', { name: /^Insights, .*Win rate/ }),
  ).toBeOnTheScreen();
});

test('undoes a restore', async () => {
  await chooseFile(await openRestoreWithProposal());
  await confirmRestore();
  await screen.findByRole('button', RESTORED_ROW);
  await openRestoreFromSettings();

  await pressButton(/^Data before the restore/);
  await confirmRestore();

  expect(await screen.findByRole('button', DEVICE_ROW)).toBeOnTheScreen();
});

test('restores from the empty history', async () => {
  const { services } = await renderApp();
  await pressButton('Restore a backup');
  await chooseFile(services);

  await pressButton('Restore this backup');

  expect(await screen.findByRole('button', RESTORED_ROW)).toBeOnTheScreen();
});

test('reports success in the restored language', async () => {
  const services = await openRestoreWithProposal();
  await chooseFile(
    services,
    await editBackupDatabase("UPDATE settings SET language = 'de'"),
  );

  await confirmRestore();

  expect(await screen.findByText('Backup wiederhergestellt')).toBeOnTheScreen();
});

test('restores when the database cannot be opened', async () => {
  const databaseDriver = createSqlJsDriver(new Uint8Array(4096).fill(7));
  const { services } = await renderApp(createTestServices({ databaseDriver }));
  await pressButton('Restore a backup');
  await chooseFile(services);

  await confirmRestore();

  expect(await screen.findByRole('button', RESTORED_ROW)).toBeOnTheScreen();
});
