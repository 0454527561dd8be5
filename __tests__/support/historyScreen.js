import { fireEventAsync, screen } from '@testing-library/react-native';
import { createSentHistory } from './historyFixtures';
import { createTestServices, renderApp } from './renderApp';

/** Renders the app on the `entries` of `createSentHistory`. */
export async function renderHistory(entries) {
  const services = createTestServices();
  await createSentHistory(entries, services);
  return renderApp(services);
}

/** Returns the proposal number of each history row. */
export function listRowNumbers() {
  return screen
    .queryAllByRole('button', { name: /, PR-\d+, / })
    .map(row => row.props.accessibilityLabel.match(/PR-\d+/)[0]);
}

/** Runs a row's swipe action as a screen reader does. */
export function runRowAction(rowName, actionLabel) {
  const row = screen.getByRole('button', { name: rowName });
  const action = row.props.accessibilityActions.find(
    ({ label }) => label === actionLabel,
  );
  return fireEventAsync(row, 'accessibilityAction', {
    nativeEvent: { actionName: action.name },
  });
}
