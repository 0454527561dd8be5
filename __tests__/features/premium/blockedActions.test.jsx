import { screen } from '@testing-library/react-native';
import { pressButton, runRowAction } from '../../support/controls';
import { renderAppAtFreeLimit } from '../../support/screenFixtures';

test('resumes New proposal after a purchase', async () => {
  await renderAppAtFreeLimit();
  await pressButton('New proposal');

  await pressButton('Purchase');

  expect(
    await screen.findByRole('heading', { name: 'Who is it from?' }),
  ).toBeOnTheScreen();
});

test('resumes Duplicate from a history row after a purchase', async () => {
  await renderAppAtFreeLimit();
  await runRowAction(/^Website/, 'Duplicate');

  await pressButton('Purchase');

  expect(await screen.findByText('Duplicated as PR-0004')).toBeOnTheScreen();
});

test('resumes Duplicate from the detail screen after a purchase', async () => {
  await renderAppAtFreeLimit();
  await pressButton(/^Website/);
  await pressButton('Duplicate');

  await pressButton('Purchase');

  expect(await screen.findByText('Duplicated as PR-0004')).toBeOnTheScreen();
});

test('resumes adding a profile after a purchase', async () => {
  await renderAppAtFreeLimit();
  await pressButton('Company profiles');
  await pressButton('Add');
  await screen.findByText('The free plan includes one company profile.');

  await pressButton('Purchase');

  expect(
    await screen.findByRole('heading', { name: 'New profile' }),
  ).toBeOnTheScreen();
});

test('resumes inline profile creation after a purchase', async () => {
  await renderAppAtFreeLimit();
  await pressButton(/^Website/);
  await pressButton('Edit');
  await pressButton('New company profile');

  await pressButton('Purchase');

  expect(await screen.findByLabelText('Company name')).toBeOnTheScreen();
});

test('resumes the action after a restore', async () => {
  const { services } = await renderAppAtFreeLimit();
  await pressButton('New proposal');
  services.billing.setPremium(true);

  await pressButton('Restore');

  expect(
    await screen.findByRole('heading', { name: 'Who is it from?' }),
  ).toBeOnTheScreen();
});

test('does not repeat the action when its screen regains focus', async () => {
  const { selectRows } = await renderAppAtFreeLimit();
  await pressButton(/^Website/);
  await pressButton('Duplicate');
  await pressButton('Purchase');
  await screen.findByText('Duplicated as PR-0004');

  await pressButton('Back');

  expect(await selectRows('SELECT id FROM proposal')).toHaveLength(4);
});

test('discards the action when the paywall is closed without a purchase', async () => {
  await renderAppAtFreeLimit();
  await pressButton('New proposal');
  await pressButton('Close');

  await pressButton('Get Premium');
  await pressButton('Purchase');

  expect(
    await screen.findByRole('button', { name: 'Settings' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Who is it from?')).toBeNull();
});
