import { formatClock } from '@haatbaat/domain/dates.js';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, Row, Stack, Text } from '../../components/index.js';
import { radius, space } from '../../constants/theme.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { describeCall, useDial } from './useCall.js';

/** A finished call in its conversation. A tap makes the same kind of call. */
export function CallRow({ call }) {
  const t = useT();
  const dial = useDial();
  const { callerId, calleeId, video, startedAt } = call;
  const { outgoing, missed, icon, text, detail } = describeCall(t, useSession().uid, call);
  const caption = `${detail} · ${formatClock(t, startedAt)}`;
  return (
    <Card
      label={`${text}, ${caption}`}
      onPress={() => dial({ peerId: outgoing ? calleeId : callerId, video })}
      style={[styles.row, outgoing && styles.own]}
    >
      <Row>
        <IconDisc name={icon} size={40} tone={missed ? 'danger' : 'good'} />
        <Stack gap="none" style={styles.words}>
          <Text bold color={missed ? 'danger' : 'text'}>
            {text}
          </Text>
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.control,
  },
  own: { alignSelf: 'flex-end' },
  words: { flexShrink: 1 },
});
