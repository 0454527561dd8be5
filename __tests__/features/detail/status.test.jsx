import { act, screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../support/controls';
import { injectWriteFailure } from '../../support/databaseFaults';
import {
  renderDetail,
  renderDetailWithOptions,
} from '../../support/proposalScreens';
import { createNumberedLines } from '../../support/storeFixtures';

test.each([
  ['Draft', 'Sent', 'Mark as sent'],
  ['Sent', 'Accepted', 'Mark accepted'],
  ['Sent', 'Declined', 'Mark declined'],
  ['Declined', 'Accepted', 'Mark accepted'],
])('moves %s to %s in one tap', async (status, expectedStatus, buttonName) => {
  await renderDetail({ status });

  await pressButton(buttonName);

  expect(
    await screen.findByLabelText(`${expectedStatus}, 9 Jan 2027`),
  ).toBeOnTheScreen();
});

test.each([
  ['Accepted', 'Declined', 'Mark declined'],
  ['Accepted', 'Sent', 'Mark as sent'],
  ['Declined', 'Sent', 'Mark as sent'],
])('corrects %s to %s', async (status, expectedStatus, buttonName) => {
  await renderDetail({ status });

  await pressButton('Change status');
  await pressButton(buttonName);

  expect(
    await screen.findByLabelText(`${expectedStatus}, 9 Jan 2027`),
  ).toBeOnTheScreen();
});

test('gives haptic feedback on a status change', async () => {
  const { services } = await renderDetail();

  await pressButton('Mark as sent');

  await screen.findByText('Revision 1 sent');
  expect(services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

test('offers to finish an incomplete draft instead of marking it Sent', async () => {
  await renderDetail({ lineItems: [] });

  expect(
    screen.getByRole('button', { name: 'Finish proposal' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark as sent' })).toBeNull();
});

test('adds the chosen options to the accepted total', async () => {
  await renderDetailWithOptions();
  await pressButton('Mark accepted');

  await userEvent.press(
    screen.getByRole('checkbox', { name: 'Photography, £50.00' }),
  );
  await pressButton('Mark accepted');

  await screen.findByText('Marked as accepted');
  expect(screen.getByLabelText('Total, £150.00')).toBeOnTheScreen();
});

test('offers the options after the twelfth on Show all', async () => {
  const lineItems = createNumberedLines(13).map(lineItem => ({
    ...lineItem,
    isOptional: true,
  }));
  await renderDetail({ status: 'Sent', lineItems });
  await pressButton('Mark accepted');

  await pressButton('Show all 13 items');

  expect(screen.getByRole('checkbox', { name: /^Line 13/ })).toBeOnTheScreen();
});

test('stays Sent when the options question is closed', async () => {
  const { getStoredProposal } = await renderDetailWithOptions();
  await pressButton('Mark accepted');

  await pressButton('Close');

  expect(await getStoredProposal()).toMatchObject({ status: 'Sent' });
});

test('shows an error and keeps the status when the write fails', async () => {
  const { services } = await renderDetail({ status: 'Sent' });
  await injectWriteFailure(services);

  await pressButton('Mark accepted');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /couldn’t be saved/,
  );
  expect(screen.getByLabelText('Sent, 9 Jan 2027')).toBeOnTheScreen();
});

describe('consecutive taps', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function pressAcceptWithoutWaiting() {
    await userEvent.press(
      await screen.findByRole('button', { name: 'Mark accepted' }),
    );
  }

  test('a double tap on Mark as sent does not also accept', async () => {
    await renderDetail();

    await pressButton('Mark as sent');
    await pressAcceptWithoutWaiting();

    expect(screen.getByLabelText('Sent, 9 Jan 2027')).toBeOnTheScreen();
  });

  test('a double tap on Mark accepted does not answer the options question', async () => {
    await renderDetailWithOptions();

    await pressButton('Mark accepted');
    await pressAcceptWithoutWaiting();

    expect(
      screen.getByText('Which options did the client choose?'),
    ).toBeOnTheScreen();
  });

  test('a tap one second after Mark as sent accepts', async () => {
    await renderDetail();
    await pressButton('Mark as sent');

    await act(() => jest.advanceTimersByTimeAsync(1000));
    await pressAcceptWithoutWaiting();

    expect(screen.getByLabelText('Accepted, 9 Jan 2027')).toBeOnTheScreen();
  });
});
