import { screen, userEvent } from '@testing-library/react-native';
import SearchField from '../../../src/components/forms/SearchField';
import { pressButton } from '../../support/controls';
import { renderComponent } from '../../support/renderComponent';

function renderSearchField(value) {
  const onChangeText = jest.fn();
  renderComponent(
    <SearchField
      placeholder="Search"
      value={value}
      onChangeText={onChangeText}
    />,
  );
  return onChangeText;
}

test('shows typed text before the value prop updates', async () => {
  renderSearchField('');

  await userEvent.type(screen.getByRole('searchbox'), 'acme');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('acme');
});

test('follows a change of the value prop', () => {
  renderSearchField('acme');

  screen.rerender(<SearchField placeholder="Search" value="" />);

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('reports empty text when cleared', async () => {
  const onChangeText = renderSearchField('acme');

  await pressButton('Clear search');

  expect(onChangeText).toHaveBeenCalledWith('');
});
