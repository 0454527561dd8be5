import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../support/controls';
import { changeAppState, triggerSystemBack } from '../../support/systemEvents';
import { launchAndEdit, renderWizard } from '../../support/wizardScreens';

// With the clock stopped, a save is caused by the tested event and not by the interval.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('saves within a second while typing continues', async () => {
  const { getStoredProposal } = await renderWizard({ wizardStep: 3 });

  for (const text of ['T', 'Tw', 'Twe', 'Twel', 'Twelv']) {
    await fireEventAsync.changeText(screen.getByLabelText('Scope'), text);
    await act(() => jest.advanceTimersByTimeAsync(200));
  }

  expect((await getStoredProposal()).scope).toMatch(/^Twe/);
});

test('saves the text and the step on Next', async () => {
  const { getStoredProposal } = await renderWizard({ wizardStep: 3 });
  await fillField('Scope', 'Twelve layouts');

  await pressButton('Next');

  expect(await getStoredProposal()).toMatchObject({
    scope: 'Twelve layouts',
    wizardStep: 4,
  });
});

test('saves invalid text as typed on Close', async () => {
  const { getStoredProposal } = await renderWizard({ wizardStep: 2 });
  await fillField('E-mail', 'hello@harbor');

  await pressButton('Close');

  await screen.findByRole('button', { name: 'Edit' });
  expect((await getStoredProposal()).clientEmail).toBe('hello@harbor');
});

test.each([
  ['the system’s Back', triggerSystemBack],
  ['the background', () => changeAppState('background')],
  ['the app switcher', () => changeAppState('inactive')],
])(
  'keeps a new line when the app is terminated after %s',
  async (_event, leaveWizard) => {
    const { services, unmount } = await renderWizard({ wizardStep: 4 });
    await pressButton('Add item');
    await fillField('Description', 'Workshop');
    await fillField('Quantity', '2.5');
    await fillField('Unit price', '100.00');
    await fillField('Discount', '10');
    await pressButton('Done');

    await leaveWizard();
    unmount();

    await launchAndEdit(services);
    expect(screen.getByText('£225.00')).toBeOnTheScreen();
  },
);

describe('when saving fails', () => {
  async function renderFailedSave() {
    const wizard = await renderWizard({ wizardStep: 3 });
    const connection = await wizard.services.databaseDriver.open();
    const runAsync = jest
      .spyOn(connection, 'runAsync')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    await fillField('Scope', 'Twelve layouts');
    await screen.findByText('PR-0001 · Not saved');
    return { ...wizard, restoreWrites: () => runAsync.mockRestore() };
  }

  test('shows an error and keeps the input', async () => {
    await renderFailedSave();

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText('Scope')).toHaveDisplayValue('Twelve layouts');
  });

  test('saves on Retry', async () => {
    const { getStoredProposal, restoreWrites } = await renderFailedSave();
    restoreWrites();

    await pressButton('Retry');

    expect((await getStoredProposal()).scope).toBe('Twelve layouts');
  });

  test('asks before leaving, and stays on Keep editing', async () => {
    await renderFailedSave();
    await triggerSystemBack();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Scope')).toHaveDisplayValue('Twelve layouts');
  });

  test('leaves when the user confirms', async () => {
    await renderFailedSave();
    await pressButton('Close');

    await pressButton('Leave');

    expect(
      await screen.findByRole('button', { name: 'Edit' }),
    ).toBeOnTheScreen();
  });

  test('does not preview the outdated proposal', async () => {
    const { services } = await renderFailedSave();

    await pressButton('Preview');

    await screen.findByText(/^That couldn’t be saved/);
    expect(services.pdfPrinter.createPdf).not.toHaveBeenCalled();
  });
});
