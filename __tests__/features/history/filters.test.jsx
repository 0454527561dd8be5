import { screen, userEvent } from '@testing-library/react-native';
import { STATUS } from '../../../src/domain/status';
import { pressButton } from '../../support/controls';
import { listRowNumbers, renderHistory } from '../../support/historyScreens';

const HISTORY = [
  { title: 'Logo design', clientName: 'Acme', status: STATUS.DRAFT },
  { title: 'Website', clientName: 'Acme' },
  { title: 'Website', clientName: 'Müller' },
];

const enterQuery = query =>
  userEvent.paste(screen.getByRole('searchbox'), query);
const selectFilter = name =>
  userEvent.press(screen.getByRole('radio', { name }));
const listFilterNames = () =>
  screen.getAllByRole('radio').map(chip => chip.props.accessibilityLabel);

test('each filter shows its count', async () => {
  await renderHistory(HISTORY);

  expect(listFilterNames()).toEqual([
    'All, 3',
    'Draft, 1',
    'Sent, 2',
    'Accepted, 0',
    'Declined, 0',
  ]);
});

test('the counts follow the search', async () => {
  await renderHistory(HISTORY);

  await enterQuery('muller');

  expect(listFilterNames()).toEqual([
    'All, 1',
    'Draft, 0',
    'Sent, 1',
    'Accepted, 0',
    'Declined, 0',
  ]);
});

test('a search hides the summary card', async () => {
  await renderHistory(HISTORY);

  await enterQuery('acme');

  expect(screen.queryByRole('button', { name: /^Insights/ })).toBeNull();
});

test('a filter and a search apply together', async () => {
  await renderHistory(HISTORY);

  await selectFilter(/^Sent/);
  await enterQuery('acme');

  expect(listRowNumbers()).toEqual(['PR-0002']);
});

test('the search finds a proposal past the first page', async () => {
  await renderHistory([
    { title: 'Oldest' },
    ...Array(35).fill({ status: STATUS.DRAFT }),
  ]);

  await enterQuery('oldest');

  expect(listRowNumbers()).toEqual(['PR-0001']);
});

test('a search without results offers to clear it', async () => {
  await renderHistory(HISTORY);
  await enterQuery('zeppelin');

  await pressButton('Clear the search');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(listRowNumbers()).toHaveLength(3);
});

test('a filter that hides every match says how many there are', async () => {
  await renderHistory(HISTORY);
  await enterQuery('website');

  await selectFilter(/^Draft/);

  expect(
    screen.getByText('2 proposals with another status match.'),
  ).toBeOnTheScreen();
});

test('a filter without proposals offers to show all', async () => {
  await renderHistory(HISTORY);
  await selectFilter(/^Declined/);

  await pressButton('Show all statuses');

  expect(listRowNumbers()).toHaveLength(3);
});
