import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar, Icon, Row, Stack, Text } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { usePhone } from '../../hooks/usePhone.js';
import { useT } from '../../i18n/language.js';
import { IconAction, PageLink } from '../kit/index.js';
import { Brand } from './Brand.jsx';
import { LanguageSelect } from './LanguageSelect.jsx';
import { PAGE_GROUPS } from './pages.js';

function Item({ name, icon, selected }) {
  const t = useT();
  const color = selected ? 'lime' : 'onForestSoft';
  return (
    <PageLink
      page={name}
      aria-current={selected ? 'page' : undefined}
      style={[styles.item, selected && styles.raised]}
      hoverStyle={styles.raised}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={18} color={color} />
      <Text variant="caption" bold={selected} color={color}>
        {t(`console.pages.${name}`)}
      </Text>
    </PageLink>
  );
}

export function Sidebar({ current, operator }) {
  const t = useT();
  const { accounts } = usePhone();
  return (
    <View role="navigation" style={styles.sidebar}>
      <Brand size={44} />
      <ScrollView>
        {PAGE_GROUPS.map((pages) => (
          <View key={pages[0].name} style={styles.group}>
            {pages.map(({ name, icon }) => (
              <Item key={name} name={name} icon={icon} selected={name === current} />
            ))}
          </View>
        ))}
      </ScrollView>
      <Stack gap="sm">
        <LanguageSelect />
        <Row>
          <Avatar name={operator.name} icon="person" size={32} />
          <Text variant="caption" color="onForest" numberOfLines={1} style={styles.name}>
            {operator.name}
          </Text>
          <IconAction
            icon="log-out-outline"
            color="onForestSoft"
            label={t('common.signOut')}
            onPress={accounts.signOut}
          />
        </Row>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 212, gap: space.md, padding: space.md, backgroundColor: colors.forest },
  group: { gap: 2, paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.forestRaised },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 34,
    paddingHorizontal: 10,
    borderRadius: radius.chip,
    outlineOffset: -2,
  },
  raised: { backgroundColor: colors.forestRaised },
  name: { flex: 1 },
});
