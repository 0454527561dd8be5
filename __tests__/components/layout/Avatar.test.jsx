import { render, screen } from '@testing-library/react-native';
import Avatar from '../../../src/components/layout/Avatar';

test.each([
  ['Harbor Coffee Co.', 'HC'],
  ['  acme ', 'A'],
  ['O’Neil & Sons', 'OS'],
  ['🌿 Émile (Paris)', 'ÉP'],
  [null, '–'],
])('abbreviates %j as %s', (name, expected) => {
  render(<Avatar name={name} />);

  expect(screen.root).toHaveTextContent(expected);
});
