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
      <Stack.Navigator
        initialRouteName={firstScreen()}
        screenOptions={{ ...screenOptions, title: t('signIn.title') }}
      >
        <Stack.Screen name="Language" component={LanguageScreen} options={{ headerShown: false }} />
        <Stack.Screen name="Phone" component={PhoneScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="Who" component={WhoScreen} options={{ headerShown: false }} />
        <Stack.Screen name="Pin" component={PinScreen} options={{ title: t('family.enterPin') }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
