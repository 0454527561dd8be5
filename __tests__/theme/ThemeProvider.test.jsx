import { renderHook } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, useColorScheme } from 'react-native';
import ThemeProvider from '../../src/theme/ThemeProvider';
import { useTheme } from '../../src/theme/useTheme';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

function renderTheme(appearance) {
  return renderHook(useTheme, {
    wrapper: ({ children }) => (
      <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
    ),
  });
}

test.each([
  ['system', 'light', false],
  ['system', 'dark', true],
  ['light', 'dark', false],
  ['dark', 'light', true],
])(
  'appearance=%s on a %s system gives isDark=%s',
  (appearance, systemScheme, expected) => {
    useColorScheme.mockReturnValue(systemScheme);

    const { result } = renderTheme(appearance);

    expect(result.current.isDark).toBe(expected);
  },
);

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])(
  'appearance=%s sets the native color scheme to %s',
  (appearance, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    renderTheme(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expected);
  },
);

test('sets the root view color to the background', () => {
  renderTheme('dark');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0A0F1E');
});
