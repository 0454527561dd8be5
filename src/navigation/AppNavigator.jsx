import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { selectStartupStatus } from '../store/slices/startupSlice';
import { useTheme } from '../theme/useTheme';
import { APP_SCREENS, RECOVERY_SCREENS } from './screens';

const Stack = createNativeStackNavigator();

// Each screen draws its own header, so the navigator needs only the background color.
const SCREEN_OPTIONS = { headerShown: false };

export default function AppNavigator() {
  const { colors, isDark } = useTheme();
  const startupStatus = useSelector(selectStartupStatus);
  const screens = startupStatus === 'ready' ? APP_SCREENS : RECOVERY_SCREENS;
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Group navigationKey={startupStatus}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
