import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useT } from '../i18n/language.js';
import { PinScreen } from '../screens/Family/PinScreen.jsx';
import { WhoScreen } from '../screens/Family/WhoScreen.jsx';
import { CodeScreen } from '../screens/SignIn/CodeScreen.jsx';
import { LanguageScreen } from '../screens/SignIn/LanguageScreen.jsx';
import { PhoneScreen } from '../screens/SignIn/PhoneScreen.jsx';
import { useDevice } from '../stores/device.js';
import { documentTitle, screenOptions, theme } from './stack.jsx';

const Stack = createNativeStackNavigator();

export const VISITOR_SCREENS = {
  Language: { getComponent: () => LanguageScreen },
  Phone: { getComponent: () => PhoneScreen, title: 'signIn.title' },
  Code: { getComponent: () => CodeScreen, title: 'signIn.title' },
  Who: { getComponent: () => WhoScreen },
  Pin: { getComponent: () => PinScreen, title: 'family.enterPin' },
};

function firstScreen() {
  const { language, household } = useDevice.getState();
  if (household.length > 0) return 'Who';
  return language ? 'Phone' : 'Language';
}

/** Everything before an account is open. */
export function VisitorNavigator() {
  const t = useT();
  return (
    <NavigationContainer theme={theme} documentTitle={documentTitle}>
      <Stack.Navigator initialRouteName={firstScreen()} screenOptions={screenOptions}>
        {Object.entries(VISITOR_SCREENS).map(([name, { getComponent, title }]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{ headerShown: Boolean(title), title: t(title ?? 'signIn.title') }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
