import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  Dimensions,
  Platform,
  ScrollView,
} from 'react-native';
import Button from '../../../src/components/buttons/Button';
import TextField from '../../../src/components/forms/TextField';
import Screen from '../../../src/components/layout/Screen';
import Sheet from '../../../src/components/layout/Sheet';
import { pressButton } from '../../support/controls';
import { renderComponent } from '../../support/renderComponent';
import { renderForm } from '../../support/renderForm';

const Stack = createNativeStackNavigator();

function UpgradeButton() {
  const navigation = useNavigation();
  return (
    <Button label="Upgrade" onPress={() => navigation.navigate('Paywall')} />
  );
}

function renderNestedSheets() {
  const onClose = jest.fn();
  renderComponent(
    <Screen title="Items">
      <Sheet title="Edit item" onClose={() => onClose('outer')}>
        <Sheet title="Currency" onClose={() => onClose('inner')} />
      </Sheet>
    </Screen>,
  );
  return onClose;
}

test('exposes only the top sheet to screen readers', () => {
  renderNestedSheets();

  expect(screen.getByRole('heading')).toHaveTextContent('Currency');
});

test('moves the screen reader’s focus to its title', async () => {
  renderComponent(<Sheet title="Edit item" />);

  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.objectContaining({
        props: expect.objectContaining({ children: 'Edit item' }),
      }),
      'focus',
    ),
  );
});

test('scrolls its footer with the content at 200% text on a small phone', () => {
  const getDimensions = jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 375, height: 667, scale: 2, fontScale: 2 });

  renderComponent(<Sheet title="Edit item" footer={<Button label="Done" />} />);
  getDimensions.mockRestore();

  const content = within(screen.UNSAFE_getByType(ScrollView));
  expect(content.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('gives its content the enclosing form', () => {
  renderForm(
    <Sheet title="Edit item">
      <TextField name="unit" label="Unit" />
    </Sheet>,
    { defaultValues: { unit: 'hours' } },
  );

  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('hours');
});

test('does not cover a screen that its content navigates to', async () => {
  renderComponent(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Wizard">
          {() => (
            <Sheet title="New profile">
              <UpgradeButton />
            </Sheet>
          )}
        </Stack.Screen>
        <Stack.Screen name="Paywall">
          {() => <Screen title="Premium" />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  await pressButton('Upgrade');

  expect(screen.getByRole('heading')).toHaveTextContent('Premium');
});

if (Platform.OS === 'android') {
  test('closes only the top sheet on Back', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = renderNestedSheets();
    const listeners = addEventListener.mock.calls.map(
      ([, listener]) => listener,
    );

    // BackHandler calls the newest listener first, until one returns true.
    act(() => {
      listeners.reverse().some(listener => listener());
    });

    expect(onClose.mock.calls).toEqual([['inner']]);
  });
}
