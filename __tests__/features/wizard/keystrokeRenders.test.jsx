import { screen, userEvent } from '@testing-library/react-native';
import { renderWizard } from '../../support/wizardScreens';

const mockOnRowRender = jest.fn();

jest.mock('../../../src/features/history/components/ProposalCard', () => {
  const { Profiler } = require('react');
  const ProposalCard = jest.requireActual(
    '../../../src/features/history/components/ProposalCard',
  ).default;
  return function ProfiledProposalCard(props) {
    return (
      <Profiler id="history-row" onRender={mockOnRowRender}>
        <ProposalCard {...props} />
      </Profiler>
    );
  };
});

test('a keystroke and its autosave render no history row', async () => {
  await renderWizard({ wizardStep: 2 });
  expect(mockOnRowRender).toHaveBeenCalled();
  mockOnRowRender.mockClear();

  await userEvent.type(screen.getByLabelText('Project title'), 's');

  await screen.findByText('PR-0001 · Draft saved');
  expect(mockOnRowRender).not.toHaveBeenCalled();
});
