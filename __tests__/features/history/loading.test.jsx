import { screen } from '@testing-library/react-native';
import { STATUS } from '../../../src/domain/status';
import { pressButton } from '../../support/controls';
import { injectReadFailure } from '../../support/databaseFaults';
import { createSentHistory } from '../../support/historyFixtures';
import { createTestServices, renderApp } from '../../support/renderApp';

/** Renders 32 proposals. The first read of a page after the first one fails. */
async function renderHistoryWithFailedPage() {
  const services = createTestServices();
  await createSentHistory(Array(32).fill({ status: STATUS.DRAFT }), services);
  await injectReadFailure(services, '(updatedAt, number) <');
  await renderApp(services);
}

test('reports that older proposals failed to load', async () => {
  await renderHistoryWithFailedPage();

  expect(
    await screen.findByRole('alert', {
      name: 'Older proposals couldn’t be loaded.',
    }),
  ).toBeOnTheScreen();
});

test('loads the older proposals on Retry', async () => {
  await renderHistoryWithFailedPage();

  await pressButton('Retry');

  expect(
    await screen.findByRole('radio', { name: 'All, 32' }),
  ).toBeOnTheScreen();
});
