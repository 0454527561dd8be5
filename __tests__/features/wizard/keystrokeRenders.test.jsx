import { screen, userEvent } from '@testing-library/react-native';
import { recordRenders } from '../../support/renderProfiler';
import { renderWizard } from '../../support/wizardScreens';

jest.mock('../../../src/features/history/components/ProposalCard', () =>
  require('../../support/renderProfiler').profileModule(
    jest.requireActual('../../../src/features/history/components/ProposalCard'),
    () => 'History row',
  ),
);

test('a keystroke and its autosave render no history row', async () => {
  const initialIds = await recordRenders(() => renderWizard({ wizardStep: 2 }));

  const renderedIds = await recordRenders(async () => {
    await userEvent.type(screen.getByLabelText('Project title'), 's');
    await screen.findByText('PR-0001 · Draft saved');
  });

  expect(initialIds).toEqual(['History row']);
  expect(renderedIds).toEqual([]);
});
