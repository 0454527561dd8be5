import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { saveTemplate } from '../../../src/store/slices/librarySlice';
import { fillField, pressButton } from '../../support/controls';
import { getSharedJob } from '../../support/proposalScreens';
import { renderApp } from '../../support/renderApp';
import { createScreenStore } from '../../support/screenFixtures';
import { renderWizard } from '../../support/wizardScreens';

test('shows the error of an invalid value when the draft is resumed', async () => {
  await renderWizard({ wizardStep: 2, clientEmail: 'hello@harbor' });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an e-mail address like name@example.com.',
  );
});

test('stores a field of only spaces as absent', async () => {
  const { getStoredProposal } = await renderWizard({
    wizardStep: 2,
    clientContact: 'Maya',
  });
  await fillField('Contact person', '  ');

  await pressButton('Next');

  expect((await getStoredProposal()).clientContact).toBeNull();
});

test('hides the suggestions once a client is selected', async () => {
  const { addProposal, services } = await createScreenStore();
  await addProposal({ status: 'Sent' });
  await renderApp(services);
  await pressButton('New proposal');
  await pressButton('Next');

  await pressButton(/^Harbor Coffee Co\./);

  expect(
    screen.queryByRole('button', { name: /^Harbor Coffee Co\./ }),
  ).toBeNull();
});

test.each([
  ['Bullet in Scope', 'Design\n- Build\nLaunch'],
  ['Subheading in Scope', 'Design\n# Build\nLaunch'],
])('"%s" marks the cursor’s line', async (buttonName, expectedText) => {
  const { getStoredProposal } = await renderWizard({
    wizardStep: 3,
    scope: 'Design\nBuild\nLaunch',
  });
  fireEvent(screen.getByLabelText('Scope'), 'selectionChange', {
    nativeEvent: { selection: { start: 9, end: 9 } },
  });

  await pressButton(buttonName);
  await pressButton('Next');

  expect((await getStoredProposal()).scope).toBe(expectedText);
});

test('a saved template and a past client reach the share sheet in six taps', async () => {
  const { addProposal, runThunk, services } = await createScreenStore();
  const { id } = await addProposal({
    status: 'Sent',
    clientEmail: 'hello@harbor.example',
  });
  await runThunk(saveTemplate({ proposalId: id, name: 'Small site' }));
  await renderApp(services);

  await pressButton('New proposal');
  await userEvent.press(
    await screen.findByRole('radio', { name: /^Small site/ }),
  );
  await pressButton('Next');
  await pressButton(/^Harbor Coffee Co\./);
  await pressButton('Preview');
  await screen.findByTestId('pdf-view');
  await pressButton('Share');

  await waitFor(() =>
    expect(services.fileSharing.shareFile).toHaveBeenCalled(),
  );
  expect(getSharedJob(services)).toMatchObject({
    fileName: 'PR-0002.pdf',
    html: expect.stringContaining('hello@harbor.example'),
  });
});
