import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { fillField, pressButton } from '../../support/controls';
import { dumpDatabase, injectReadFailure } from '../../support/databaseFaults';
import { findShownJob } from '../../support/proposalScreens';
import { triggerSystemBack } from '../../support/systemEvents';
import {
  getStepTab,
  pressStep,
  renderWizard,
} from '../../support/wizardScreens';

afterEach(() => jest.useRealTimers());

test.each([
  [{ wizardStep: 2, title: '' }, 'Add a project title.'],
  [{ wizardStep: 2, clientName: '' }, 'Add the client’s name.'],
  [{ wizardStep: 4, lineItems: [] }, 'Add at least one item.'],
])('disables Next for %j and says why', async (fields, expectedMessage) => {
  await renderWizard(fields);

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('opens a step from the progress bar', async () => {
  await renderWizard();

  await pressStep('Terms');

  expect(
    screen.getByRole('heading', { name: 'On what terms?' }),
  ).toBeOnTheScreen();
});

test('advances one step on a double tap on Next', async () => {
  await renderWizard({ wizardStep: 2 });
  jest.useFakeTimers();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Next' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Next' }));

  expect(getStepTab('Scope')).toBeSelected();
});

test('announces the new step to a screen reader', async () => {
  await renderWizard({ wizardStep: 2 });

  await pressButton('Next');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Step 3 of 5, Scope',
  );
});

test('disables the steps after an invalid one', async () => {
  await renderWizard({ lineItems: [] });

  expect(getStepTab('Items')).toBeEnabled();
  expect(getStepTab('Terms')).toBeDisabled();
});

test('has no Preview shortcut until the proposal can be exported', async () => {
  await renderWizard({ lineItems: [] });

  expect(screen.queryByRole('button', { name: 'Preview' })).toBeNull();
});

test('previews text that was typed a moment before', async () => {
  const { services } = await renderWizard({ wizardStep: 3 });
  await fillField('Scope', 'Twelve layouts');

  await pressButton('Preview');

  expect((await findShownJob(services)).html).toContain('Twelve layouts');
});

test('previews a word that is autocorrected as the keyboard closes', async () => {
  const { services } = await renderWizard({ wizardStep: 3, scope: 'Layuots' });
  let finishDismissal;
  KeyboardController.dismiss.mockReturnValueOnce(
    new Promise(resolve => {
      finishDismissal = resolve;
    }),
  );
  await pressButton('Preview');

  await fireEventAsync.changeText(screen.getByLabelText('Scope'), 'Layouts');
  finishDismissal();

  expect((await findShownJob(services)).html).toContain('Layouts');
});

test('returns from the preview to the same step', async () => {
  await renderWizard();
  await pressStep('Scope');
  await pressButton('Preview');
  await screen.findByTestId('pdf-view');

  await triggerSystemBack();

  expect(getStepTab('Scope')).toBeSelected();
});

test('returns from the preview to the detail screen once the proposal is marked Sent', async () => {
  await renderWizard({ wizardStep: 3 });
  await pressButton('Preview');
  await screen.findByTestId('pdf-view');
  await pressButton('Share');
  await pressButton('Mark as sent');
  await screen.findByText('Marked as sent');

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Mark accepted' }),
  ).toBeOnTheScreen();
});

test('reopens a finished proposal at step 1', async () => {
  await renderWizard({ wizardStep: 5 });
  await fillField('Terms', 'Net 30.');
  await pressButton('Preview PDF');
  await screen.findByTestId('pdf-view');
  await pressButton('Back');

  await pressButton('Edit');

  expect(await screen.findByRole('tab', { selected: true })).toHaveTextContent(
    'Sender',
  );
});

test('offers Retry when the proposal cannot be read', async () => {
  const { services } = await renderWizard();
  await pressButton('Close');
  await injectReadFailure(services);
  await pressButton('Edit');

  await pressButton('Retry');

  expect(await screen.findByText('Who is it from?')).toBeOnTheScreen();
});

describe('a sent proposal', () => {
  test('is not changed by paging through every step', async () => {
    const { services } = await renderWizard({
      status: 'Sent',
      installments: [{ label: 'On acceptance', percent: '100' }],
    });
    const expectedRows = await dumpDatabase(services);

    for (let step = 1; step < 5; step += 1) await pressButton('Next');
    await pressButton('Preview PDF');

    await screen.findByTestId('pdf-view');
    expect(await dumpDatabase(services)).toEqual(expectedRows);
  });

  test('becomes a Draft at its first change', async () => {
    const { getStoredProposal } = await renderWizard({ status: 'Sent' });
    await pressStep('Scope');

    await fillField('Scope', 'Twelve layouts');

    await screen.findByText('PR-0001 · Draft saved');
    expect(await getStoredProposal()).toMatchObject({
      status: 'Draft',
      sentAt: null,
      wizardStep: 3,
    });
  });
});

if (Platform.OS === 'android') {
  test('goes to the previous step on Back', async () => {
    await renderWizard({ wizardStep: 2 });
    await pressButton('Next');

    await triggerSystemBack();

    expect(getStepTab('Client')).toBeSelected();
  });

  test('goes to the previous step on Back among the steps before the resumed one', async () => {
    await renderWizard({ wizardStep: 4 });
    await pressStep('Client');
    await pressButton('Next');

    await triggerSystemBack();

    expect(getStepTab('Client')).toBeSelected();
  });
}

test('the detail screen shows an edit once the wizard is closed', async () => {
  await renderWizard({ wizardStep: 2 });
  await fillField('Project title', 'Booking app');

  await pressButton('Close');

  await screen.findByRole('button', { name: 'Edit' });
  expect(
    screen.getByRole('heading', { name: 'Booking app' }),
  ).toBeOnTheScreen();
});
