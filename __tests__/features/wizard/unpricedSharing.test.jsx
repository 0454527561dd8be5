import { screen, userEvent } from '@testing-library/react-native';
import { fillField, pressButton } from '../../support/controls';
import { renderDetail, renderPreview } from '../../support/proposalScreens';
import { renderApp } from '../../support/renderApp';
import { createScreenStore } from '../../support/screenFixtures';
import { createLineItem } from '../../support/storeFixtures';

const lineItems = [
  createLineItem({ description: 'Storefront' }),
  createLineItem({ description: 'Training', unitPrice: 0 }),
];

test('asks before sharing a built-in template whose items step was never opened', async () => {
  const { addProfile, services } = await createScreenStore();
  await addProfile();
  await renderApp(services);
  await pressButton(/template/);
  await userEvent.press(await screen.findByRole('radio', { name: /^Website/ }));
  await pressButton('Next');
  await fillField('Client name', 'Harbor Coffee Co.');
  await pressButton('Preview');
  await screen.findByTestId('pdf-view');

  await pressButton('Share');

  expect(screen.getByText('6 items have no price yet.')).toBeOnTheScreen();
  expect(services.fileSharing.shareFile).not.toHaveBeenCalled();
});

test('names only the lines without a price', async () => {
  await renderPreview({ lineItems });

  await pressButton('Share');

  expect(screen.getByText('Training')).toBeOnTheScreen();
  expect(screen.queryByText('Storefront')).toBeNull();
});

test.each([
  ['Cancel', 0],
  ['Share anyway', 1],
])('%s shares %i files', async (buttonName, expectedCallCount) => {
  const { services } = await renderDetail({ lineItems });
  await pressButton('Share');

  await pressButton(buttonName);

  expect(services.fileSharing.shareFile).toHaveBeenCalledTimes(
    expectedCallCount,
  );
});

test('does not ask about a proposal that was already sent', async () => {
  const { services } = await renderPreview({ status: 'Sent', lineItems });

  await pressButton('Share');

  expect(services.fileSharing.shareFile).toHaveBeenCalledTimes(1);
});
