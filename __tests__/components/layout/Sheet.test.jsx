import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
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
