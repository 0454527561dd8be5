import { screen } from '@testing-library/react-native';
import { pressButton } from '../../support/controls';
import { renderApp } from '../../support/renderApp';

test.each(['Company profiles', 'Settings', 'Restore a backup'])(
  '"%s" opens its screen',
  async name => {
    await renderApp();

    await pressButton(name);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  },
);
