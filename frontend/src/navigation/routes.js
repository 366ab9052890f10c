import { createURL } from 'expo-linking';
import { partsNamed } from '../areas/index.js';

const tabParts = Object.assign({}, ...partsNamed('tabs'));

export const TABS = [
  { name: 'Feed', path: 'feed', icon: 'home' },
  { name: 'Market', path: 'market', icon: 'storefront' },
  { name: 'Forums', path: 'forums', icon: 'people' },
  { name: 'Chats', path: 'chats', icon: 'chatbubbles' },
  { name: 'Media', path: 'media', icon: 'play-circle' },
].map((tab) => ({ ...tab, label: `common.tabs.${tab.path}`, ...tabParts[tab.name] }));

export const SCREENS = Object.entries(Object.assign({}, ...partsNamed('screens'))).map(([name, screen]) => ({
  name,
  ...screen,
}));

const pathsOf = (routes) =>
  Object.fromEntries(
    routes.filter(({ path }) => path).map(({ name, path, stringify }) => [name, { path, stringify }]),
  );

/** A link opens its screen over Home, so that Back has somewhere to go. */
export const linksFor = ({ appUrl }) => ({
  // In Expo Go, the way back from paying has Expo's scheme.
  prefixes: ['haatbaat://', createURL('/'), appUrl].filter(Boolean),
  config: { initialRouteName: 'Home', screens: { Home: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) } },
});
