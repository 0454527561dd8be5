import { screen } from '@testing-library/react-native';
import AmountText from '../../../src/components/text/AmountText';
import { renderComponent } from '../../support/renderComponent';

test.each([
  ['display', '£48.00', 1.5],
  ['display', '£13,848.00', 1.2],
  ['display', '£73,629,638,273.53', 1],
  ['bodyStrong', '£73,629,638,273.53', 2],
])(
  'limits the font scale of the %s amount %s to %d',
  (variant, amount, expected) => {
    renderComponent(<AmountText variant={variant}>{amount}</AmountText>);

    expect(screen.getByText(amount)).toHaveProp(
      'maxFontSizeMultiplier',
      expected,
    );
  },
);
