import { fireEvent, render, screen } from '@testing-library/react-native';
import LogoImage from '../../../src/components/proposal/LogoImage';

test('shows initials without a logo', () => {
  render(<LogoImage uri={null} name="Northline Studio" />);

  expect(screen.root).toHaveTextContent('NS');
});

test('shows initials when the logo file is missing', () => {
  render(<LogoImage uri="file:///missing.png" name="Northline Studio" />);

  fireEvent(
    screen.getByTestId('logo-image', { includeHiddenElements: true }),
    'error',
  );

  expect(screen.root).toHaveTextContent('NS');
});
