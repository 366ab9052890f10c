import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { ErrorNotice, Header, Logo, Row, Text } from '../components/index.js';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen.js';
import { useMember } from '../hooks/useMember.js';
import { useT } from '../i18n/language.js';
import { AreaParts } from './AreaParts.jsx';
import { TABS } from './routes.js';
import { screenLayout } from './stack.jsx';
import { TabBar } from './TabBar.jsx';

const USUAL_WIDTH = 360;
const Tabs = createBottomTabNavigator();

export function HomeTabs() {
  const t = useT();
  const { account } = useMember();
  // With the keyboard up, a small screen has no room for the prices or the tabs.
  const typing = useKeyboardOpen();
  const narrow = useWindowDimensions().width < USUAL_WIDTH;
  return (
    <>
      <Header actions={<AreaParts name="HomeAction" />}>
        <Row>
          <Logo size={narrow ? 26 : 32} />
          <Text
            role="heading"
            variant={narrow ? 'heading' : 'price'}
            color="lime"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {t('common.appName')}
          </Text>
        </Row>
      </Header>
      {!typing && <AreaParts name="HomeStrip" />}
      {account.suspended && <ErrorNotice error={{ code: 'access/suspended' }} />}
      <Tabs.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => !typing && <TabBar {...props} />}
      >
        {TABS.map(({ name, getComponent, label }) => (
          <Tabs.Screen key={name} name={name} getComponent={getComponent} options={{ title: t(label) }} />
        ))}
      </Tabs.Navigator>
    </>
  );
}
