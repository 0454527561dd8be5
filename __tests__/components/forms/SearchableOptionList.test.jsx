import { screen, userEvent } from '@testing-library/react-native';
import SearchableOptionList from '../../../src/components/forms/SearchableOptionList';
import { renderComponent } from '../../support/renderComponent';

const OPTIONS = [
  { value: 'EUR', label: 'EUR · Euro' },
  { value: 'VES', label: 'VES · Bolívar Soberano' },
];

test.each(['ves', 'bolivar'])('lists only the match for "%s"', async query => {
  renderComponent(<SearchableOptionList label="Currency" options={OPTIONS} />);

  await userEvent.paste(screen.getByLabelText('Search'), query);

  expect(screen.getByRole('radio')).toHaveAccessibleName(
    'VES · Bolívar Soberano',
  );
});
