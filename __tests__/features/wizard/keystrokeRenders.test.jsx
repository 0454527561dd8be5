import { screen, userEvent } from '@testing-library/react-native';
import { recordRenders } from '../../support/renderProfiler';
import { renderWizard } from '../../support/wizardScreens';

jest.mock('../../../src/features/history/components/ProposalCard', () =>
  require('../../support/renderProfiler').profileModule(
    jest.requireActual('../../../src/features/history/components/ProposalCard'),
    () => 'History row',
  ),
);
jest.mock('../../../src/features/detail/components/ProposalSummary', () =>
  require('../../support/renderProfiler').profileModule(
    jest.requireActual(
      '../../../src/features/detail/components/ProposalSummary',
    ),
    () => 'Detail summary',
  ),
);
jest.mock('../../../src/features/wizard/components/StepHeading', () =>
  require('../../support/renderProfiler').profileModule(
    jest.requireActual('../../../src/features/wizard/components/StepHeading'),
    () => 'Step heading',
  ),
);

test('a keystroke and its autosave render neither the whole step nor a screen under it', async () => {
  const initialIds = await recordRenders(() => renderWizard({ wizardStep: 2 }));

  const renderedIds = await recordRenders(async () => {
    await userEvent.type(screen.getByLabelText('Project title'), 's');
    await screen.findByText('PR-0001 · Draft saved');
  });

  expect(initialIds).toEqual(['Detail summary', 'History row', 'Step heading']);
  expect(renderedIds).toEqual([]);
});
