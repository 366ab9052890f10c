// The lines between messages.
import { formatDay } from '@haatbaat/domain/dates.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text, Touchable } from '../../components/index.js';
import { colors, radius, shadows, space, TOUCH_TARGET } from '../../constants/theme.js';
import { useOnline } from '../../hooks/useNetwork.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../i18n/language.js';
import { usePersonName } from './useChat.js';
import { useGapFill } from './useGapFill.js';

export function Line({ icon, text, color = 'body' }) {
  return (
    <Row style={styles.line}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}

export function DayLine({ day }) {
  return <Line text={formatDay(useT(), day, useToday())} />;
}

export function UnreadLine() {
  return (
    <Text bold center variant="caption" color="greenDeep" style={styles.unread}>
      {useT()('chat.newMessages')}
    </Text>
  );
}

export function KeyChangeLine({ uid }) {
  const t = useT();
  const navigation = useNavigation();
  const name = usePersonName(uid);
  return (
    <Touchable onPress={() => navigation.navigate('SafetyNumber', { uid })} style={styles.tappable}>
      <Line icon="key" color="warn" text={t('chat.keyChanged', { name })} />
    </Touchable>
  );
}

/** Messages that are not on the phone yet. */
export function GapLine(props) {
  const t = useT();
  const online = useOnline();
  const { run, busy } = useGapFill(props);

  if (!online) return <Line icon="cloud-offline-outline" text={t('chat.earlierOffline')} />;
  return <Button kind="plain" icon="refresh" label={t('chat.earlier')} busy={busy} onPress={run} />;
}

const styles = StyleSheet.create({
  line: {
    alignSelf: 'center',
    maxWidth: '92%',
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  tappable: { minHeight: TOUCH_TARGET },
  unread: { marginTop: space.md, padding: space.xs, borderRadius: radius.chip, backgroundColor: colors.tint },
});
