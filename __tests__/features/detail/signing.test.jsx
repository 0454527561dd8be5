import { act, screen, userEvent } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { updateProfile } from '../../../src/store/slices/profilesSlice';
import { updateDocumentOptions } from '../../../src/store/slices/proposalsSlice';
import { fillField, pressButton } from '../../support/controls';
import { injectWriteFailure } from '../../support/databaseFaults';
import {
  getSharedJob,
  openDetail,
  renderDetailWithOptions,
  storeProposal,
} from '../../support/proposalScreens';
import { triggerSystemBack } from '../../support/systemEvents';

async function renderSignatureStep() {
  const fixture = await renderDetailWithOptions();
  await pressButton(/^Sign on this device/);
  await pressButton('Continue to sign');
  return fixture;
}

async function fillNameAndSignature() {
  await fillField('Your name', 'Maya Okafor');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-gesture'), [
      { x: 10, y: 20 },
      { x: 200, y: 90 },
    ]),
  );
  await screen.findByRole('button', { name: 'Clear', disabled: false });
}

test('shows the revision in the language of the document', async () => {
  const { services, proposalId, runThunk, markProposal } = await storeProposal({
    terms: 'Net 30',
  });
  await runThunk(
    updateDocumentOptions({ proposalId, changes: { language: 'de' } }),
  );
  await markProposal(proposalId, 'Sent');
  await openDetail(services);

  await pressButton(/^Sign on this device/);

  expect(
    await screen.findByRole('heading', { name: 'Konditionen' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Gesamt.*, 100,00\s£$/)).toBeOnTheScreen();
});

test('shows the sender of the revision after the profile has changed', async () => {
  const { services, runThunk, getStoredProposal } = await storeProposal({
    status: 'Sent',
  });
  const { profileId } = await getStoredProposal();
  await runThunk(updateProfile({ profileId, changes: { name: 'Southline' } }));
  await openDetail(services);

  await pressButton(/^Sign on this device/);

  expect(
    await screen.findByRole('heading', { name: 'Northline Studio' }),
  ).toBeOnTheScreen();
});

test('shows the total with a chosen option', async () => {
  await renderSignatureStep();

  await userEvent.press(screen.getByRole('checkbox', { name: /^Photography/ }));

  expect(screen.getByLabelText('Total, £150.00')).toBeOnTheScreen();
});

test('removes an option from the total on a second tap', async () => {
  await renderSignatureStep();
  const checkbox = screen.getByRole('checkbox', { name: /^Photography/ });
  await userEvent.press(checkbox);

  await userEvent.press(checkbox);

  expect(screen.getByLabelText('Total, £100.00')).toBeOnTheScreen();
});

test('marks the proposal Accepted with the chosen options', async () => {
  const { getStoredProposal } = await renderSignatureStep();
  await userEvent.press(screen.getByRole('checkbox', { name: /^Photography/ }));
  await fillNameAndSignature();

  await pressButton('Accept and sign');

  await screen.findByRole('heading', { name: 'Thank you' });
  expect(await getStoredProposal()).toMatchObject({
    status: 'Accepted',
    total: 15000,
  });
});

test('prints the name, the drawn stroke and the date in the signed copy', async () => {
  const { services } = await renderSignatureStep();
  await fillNameAndSignature();
  await pressButton('Accept and sign');
  await pressButton('Done');

  await pressButton('Share signed copy, Signed by Maya Okafor');

  expect(getSharedJob(services).html).toMatch(
    /Maya Okafor.+d="M10 20L10 20L200 90".+9 Jan 2027/s,
  );
});

test('asks for a missing name and signature', async () => {
  await renderSignatureStep();

  await pressButton('Accept and sign');

  expect(await screen.findByText('Please enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Please sign in the box.')).toBeOnTheScreen();
});

test('asks for a signature again after Clear', async () => {
  await renderSignatureStep();
  await fillNameAndSignature();

  await pressButton('Clear');
  await pressButton('Accept and sign');

  expect(await screen.findByText('Please sign in the box.')).toBeOnTheScreen();
});

test('keeps the signature for another attempt when the write fails', async () => {
  const { services } = await renderSignatureStep();
  await fillNameAndSignature();
  await injectWriteFailure(services);
  await pressButton('Accept and sign');
  await screen.findByText(
    'Your signature couldn’t be saved. Please try again.',
  );

  await pressButton('Accept and sign');

  expect(
    await screen.findByRole('heading', { name: 'Thank you' }),
  ).toBeOnTheScreen();
});

test('keeps the signature while the client goes back to read', async () => {
  await renderSignatureStep();
  await fillNameAndSignature();

  await triggerSystemBack();
  await pressButton('Continue to sign');
  await pressButton('Accept and sign');

  expect(
    await screen.findByRole('heading', { name: 'Thank you' }),
  ).toBeOnTheScreen();
});

test('asks before discarding a signature, and stays Sent', async () => {
  await renderSignatureStep();
  await fillNameAndSignature();
  await pressButton('Back');

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByLabelText('Sent, 9 Jan 2027')).toBeOnTheScreen();
});
