import { screen } from '@testing-library/react-native';
import { PICKED_LOGO_URI } from '../../../dev/fakes/createFakeServices';
import { pressButton } from '../../support/controls';
import { openStoredProfile, saveProfile } from '../../support/profileScreens';

async function getStoredLogoName({ selectRows }) {
  const [{ logoUri }] = await selectRows('SELECT logoUri FROM companyProfile');
  return logoUri;
}

test('copies a picked logo into app storage on Save', async () => {
  const account = await openStoredProfile();

  await pressButton('Add logo');
  await saveProfile();

  expect(await account.services.logoStorage.listLogos()).toEqual([
    await getStoredLogoName(account),
  ]);
});

test('deletes the file of a replaced logo', async () => {
  const { services } = await openStoredProfile({
    pickedLogoUri: PICKED_LOGO_URI,
  });
  services.createId.mockReturnValueOnce('replacement');

  await pressButton('Replace logo');
  await saveProfile();

  expect(await services.logoStorage.listLogos()).toEqual(['replacement.png']);
});

test('deletes the file of a removed logo', async () => {
  const account = await openStoredProfile({ pickedLogoUri: PICKED_LOGO_URI });

  await pressButton('Remove logo');
  await saveProfile();

  expect(await getStoredLogoName(account)).toBeNull();
  expect(await account.services.logoStorage.listLogos()).toEqual([]);
});

test('counts a picked logo as an unsaved change', async () => {
  await openStoredProfile();
  await pressButton('Add logo');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('keeps the picked logo when a second pick is cancelled', async () => {
  const { services } = await openStoredProfile();
  await pressButton('Add logo');
  services.logoPicker.pickLogo.mockResolvedValue({ status: 'cancelled' });

  await pressButton('Replace logo');

  expect(screen.getByRole('button', { name: 'Remove logo' })).toBeOnTheScreen();
});

test('reports an image that cannot be decoded', async () => {
  const { services } = await openStoredProfile();
  services.logoPicker.pickLogo.mockRejectedValue(new Error('Decoding failed'));

  await pressButton('Add logo');

  expect(
    await screen.findByRole('alert', { name: /^That image couldn’t be read/ }),
  ).toBeOnTheScreen();
});

describe('with photo permission denied', () => {
  async function denyPhotoPermission() {
    const account = await openStoredProfile();
    account.services.logoPicker.pickLogo.mockResolvedValue({
      status: 'denied',
    });
    await pressButton('Add logo');
    await screen.findByRole('alert', { name: /no access to your photos/ });
    return account;
  }

  test('links to the system settings', async () => {
    const { services } = await denyPhotoPermission();

    await pressButton('Open settings');

    expect(services.linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('saves the profile without a logo', async () => {
    const account = await denyPhotoPermission();

    await saveProfile();

    expect(await getStoredLogoName(account)).toBeNull();
  });
});
