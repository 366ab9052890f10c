import {
  createNavigatorFactory,
  NavigationContainer,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Notice, Row } from '../../components/index.js';
import { useOnline } from '../../hooks/useNetwork.js';
import { useT } from '../../i18n/language.js';
import { documentTitle, theme } from '../../navigation/stack.jsx';
import { PAGES } from './pages.js';
import { Sidebar } from './Sidebar.jsx';

// A page's filters and its open row are its params, so any view can be bookmarked or sent on.
const linking = {
  prefixes: [],
  config: { screens: Object.fromEntries(PAGES.map(({ name }) => [name, `console/${name}`])) },
};

/** The sidebar, and only the page that is open: each visit to a page loads it afresh. */
function SidebarNavigator({ operator, ...options }) {
  const t = useT();
  const online = useOnline();
  const { state, descriptors, NavigationContent } = useNavigationBuilder(TabRouter, options);
  const { key, name } = state.routes[state.index];
  return (
    <NavigationContent>
      <Row grow gap="none" align="stretch">
        <Sidebar current={name} operator={operator} />
        <View key={key} role="main" style={styles.main}>
          {!online && <Notice tone="warn" icon="cloud-offline" text={t('console.offline')} />}
          {descriptors[key].render()}
        </View>
      </Row>
    </NavigationContent>
  );
}

const Pages = createNavigatorFactory(SidebarNavigator)();

export function ConsoleNavigator({ operator }) {
  const t = useT();
  return (
    <NavigationContainer theme={theme} documentTitle={documentTitle} linking={linking}>
      <Pages.Navigator backBehavior="fullHistory" operator={operator}>
        {PAGES.map(({ name, component }) => (
          <Pages.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(`console.pages.${name}`) }}
          />
        ))}
      </Pages.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
});
