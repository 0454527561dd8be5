import { screen } from '@testing-library/react-native';
import { pressButton } from './controls';
import { renderApp } from './renderApp';
import { createScreenStore } from './screenFixtures';
import { createLineItem } from './storeFixtures';

/** Stores an exportable proposal with `fields`. Returns the `createTestStore` result, bound to it. */
export async function storeProposal(fields, testStore) {
  testStore ??= await createScreenStore();
  const { id } = await testStore.addProposal(fields);
  return {
    ...testStore,
    proposalId: id,
    getStoredProposal: () => testStore.getProposal(id),
  };
}

/** Launches the app and opens the detail screen of its only proposal. */
export async function openDetail(services) {
  await renderApp(services);
  await pressButton(/0001/);
  await screen.findByRole('button', { name: 'Preview PDF' });
}

export async function renderDetail(fields, testStore) {
  const fixture = await storeProposal(fields, testStore);
  await openDetail(fixture.services);
  return fixture;
}

/** Opens a Sent proposal of £100.00 with the options Photography, £50.00, and Training, £20.00. */
export function renderDetailWithOptions() {
  return renderDetail({
    status: 'Sent',
    lineItems: [
      createLineItem(),
      createLineItem({
        description: 'Photography',
        unitPrice: 5000,
        isOptional: true,
      }),
      createLineItem({
        description: 'Training',
        unitPrice: 2000,
        isOptional: true,
      }),
    ],
  });
}

export async function renderPreview(fields, testStore) {
  const fixture = await renderDetail(fields, testStore);
  await pressButton('Preview PDF');
  await screen.findByTestId('pdf-view');
  return fixture;
}

/** Waits until a PDF is shown, and returns the job that printed it. */
export async function findShownJob({ pdfPrinter }) {
  const pdfView = await screen.findByTestId('pdf-view');
  return pdfPrinter.jobsByUri.get(pdfView.props.uri);
}

export function getSharedJob({ pdfPrinter, fileSharing }) {
  const [{ uri }] = fileSharing.shareFile.mock.lastCall;
  return pdfPrinter.jobsByUri.get(uri);
}
