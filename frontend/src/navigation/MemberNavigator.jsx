import { NavigationContainer, useLinkTo } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { usePhone } from '../hooks/usePhone.js';
import { useSession } from '../hooks/useSession.js';
import { useT } from '../i18n/language.js';
import { AreaParts } from './AreaParts.jsx';
import { HomeTabs } from './HomeTabs.jsx';
import { linksFor, SCREENS } from './routes.js';
import { documentTitle, screenLayout, screenOptions, theme } from './stack.jsx';

const Stack = createNativeStackNavigator();
const AT_HOME = { routes: [{ name: 'Home' }] };

// The link that launched the app is for the first member to come in, not for the next one too.
let launchLinkUsed = false;

function FollowTappedPush() {
  const { uid } = useSession();
  const { store } = usePhone().accounts;
  const push = useStore(store, ({ tappedPush }) => tappedPush);
  const linkTo = useLinkTo();
  useEffect(() => {
    if (push?.userId !== uid) return;
    store.setState({ tappedPush: null });
    linkTo(push.link);
  }, [push, uid, store, linkTo]);
  return null;
}

export function MemberNavigator() {
  const t = useT();
  const { settings } = useSession();
  const linking = useMemo(() => linksFor(settings), [settings]);
  const [initialState] = useState(launchLinkUsed ? AT_HOME : undefined);
  const [ready, setReady] = useState(false);

  function onReady() {
    launchLinkUsed = true;
    setReady(true);
  }
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={documentTitle}
      linking={linking}
      initialState={initialState}
      onReady={onReady}
    >
      <Stack.Navigator screenLayout={screenLayout} screenOptions={screenOptions}>
        <Stack.Screen name="Home" component={HomeTabs} options={{ headerShown: false }} />
        {SCREENS.map(({ name, getComponent, title, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{ headerShown: Boolean(title), title: title && t(title), ...options }}
          />
        ))}
      </Stack.Navigator>
      {ready && (
        <>
          <AreaParts name="Dock" />
          <AreaParts name="Overlay" />
          <FollowTappedPush />
        </>
      )}
    </NavigationContainer>
  );
}
