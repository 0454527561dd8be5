import { screen } from '@testing-library/react-native';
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
