import { screen } from '@testing-library/react-native';
import Button from '../../../src/components/buttons/Button';
import { pressButton } from '../../support/controls';
import { renderComponent } from '../../support/renderComponent';

test.each([
  [{}, 1],
  [{ isDisabled: true }, 0],
  [{ isLoading: true }, 0],
])(
  'with props %j, a press calls onPress %i times',
  async (props, expectedCount) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} {...props} />);

    await pressButton('Save');

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);

test('keeps its label in the layout, but invisible, while loading', () => {
  renderComponent(<Button isLoading label="Save" />);

  expect(screen.getByText('Save')).not.toBeVisible();
});
