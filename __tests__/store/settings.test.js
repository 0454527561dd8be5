import {
  savePreferences,
  saveSettings,
} from '../../src/store/slices/settingsSlice';
import { createTestStore } from '../support/storeFixtures';

test('counts a changed preference as a change since the last backup', async () => {
  const { runThunk } = await createTestStore();

  const settings = await runThunk(savePreferences({ numberPrefix: 'Q-' }));

  expect(settings.firstChangeSinceBackupAt).toBe(
    new Date(2027, 0, 9, 12).toISOString(),
  );
});

test('does not count the premium status as a change since the last backup', async () => {
  const { runThunk } = await createTestStore();

  const settings = await runThunk(saveSettings({ cachedIsPremium: true }));

  expect(settings.firstChangeSinceBackupAt).toBeNull();
});
