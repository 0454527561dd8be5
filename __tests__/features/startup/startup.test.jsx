import { screen } from '@testing-library/react-native';
import { pressButton } from '../../support/controls';
import { createTestServices, renderApp } from '../../support/renderApp';
import { createScreenStore } from '../../support/screenFixtures';

const PROPOSAL_ROW = { name: /^Website redesign/ };

async function createServicesWithProposal() {
  const { addProposal, services } = await createScreenStore();
  await addProposal();
  return services;
}

test('shows the stored proposals when Retry opens the database', async () => {
  const services = await createServicesWithProposal();
  services.databaseDriver.open.mockRejectedValueOnce(
    new Error('disk I/O error'),
  );
  await renderApp(services);

  await pressButton('Retry');

  expect(await screen.findByRole('button', PROPOSAL_ROW)).toBeOnTheScreen();
});

test('says so when Retry fails too', async () => {
  const services = createTestServices();
  services.databaseDriver.open.mockRejectedValue(new Error('disk I/O error'));
  await renderApp(services);

  await pressButton('Retry');

  expect(
    await screen.findByText('Your data still can’t be opened.'),
  ).toBeOnTheScreen();
});

test('asks for an update when the database is from a newer version', async () => {
  const { selectRows, services } = await createScreenStore();
  await selectRows('PRAGMA user_version = 99');

  await renderApp(services);

  expect(
    screen.getByRole('heading', { name: 'Update Offerleaf' }),
  ).toBeOnTheScreen();
});

test('deletes the exports of the previous launch', async () => {
  const { services } = await renderApp();

  expect(services.fileStorage.deleteExports).toHaveBeenCalledTimes(1);
});

test('returns to the history after a screen fails to render', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  function FailingPdfView() {
    throw new Error('PdfView failed to render');
  }
  await renderApp({
    ...(await createServicesWithProposal()),
    PdfView: FailingPdfView,
  });
  await pressButton(PROPOSAL_ROW.name);
  await pressButton('Preview PDF');

  await pressButton('Retry');

  expect(await screen.findByRole('button', PROPOSAL_ROW)).toBeOnTheScreen();
});
