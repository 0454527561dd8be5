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

/** Opens the preview over step 2 of a proposal from a built-in template. */
async function renderTemplatePreview() {
  const { addProfile, services } = await createScreenStore();
  await addProfile();
  await renderApp(services);
  await pressButton(/template/);
  await userEvent.press(await screen.findByRole('radio', { name: /^Website/ }));
  await pressButton('Next');
  await fillField('Client name', 'Harbor Coffee Co.');
  await pressButton('Preview');
  await screen.findByTestId('pdf-view');
  return { services };
}

test('asks before sharing a built-in template whose items step was never opened', async () => {
  const { services } = await renderTemplatePreview();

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

test('counts the unpriced lines after the first six', async () => {
  await renderPreview({
    lineItems: Array.from({ length: 9 }, () =>
      createLineItem({ unitPrice: 0 }),
    ),
  });

  await pressButton('Share');

  expect(screen.getByText('and 3 more')).toBeOnTheScreen();
});

test.each([
  ['Add prices', 0],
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

describe('Add prices', () => {
  test.each([
    ['the detail screen', () => renderDetail({ lineItems })],
    ['the preview', () => renderPreview({ lineItems })],
    ['a preview over the wizard', renderTemplatePreview],
  ])('opens the items step from %s', async (_origin, renderOrigin) => {
    await renderOrigin();
    await pressButton('Share');

    await pressButton('Add prices');

    expect(await screen.findByText('What will it cost?')).toBeOnTheScreen();
  });

  test.each([
    ['the detail screen', 'PR-0001', () => renderDetail({ lineItems })],
    ['the preview', 'PR-0001', () => renderPreview({ lineItems })],
    ['a preview over the wizard', 'Proposals', renderTemplatePreview],
  ])(
    'from %s opens a wizard that closes to %s',
    async (_origin, expectedTitle, renderOrigin) => {
      await renderOrigin();
      await pressButton('Share');
      await pressButton('Add prices');

      await pressButton('Close');

      expect(
        await screen.findByRole('heading', { name: expectedTitle }),
      ).toBeOnTheScreen();
    },
  );
});

test('does not ask about a proposal that was already sent', async () => {
  const { services } = await renderPreview({ status: 'Sent', lineItems });

  await pressButton('Share');

  expect(services.fileSharing.shareFile).toHaveBeenCalledTimes(1);
});
