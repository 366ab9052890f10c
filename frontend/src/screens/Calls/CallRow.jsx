import { formatClock, formatDuration } from '@haatbaat/domain/dates.js';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, Row, Stack, Text } from '../../components/index.js';
import { radius, space } from '../../constants/theme.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { outcomeText, useDial } from './useCall.js';

/** A finished call in its conversation. A tap makes the same kind of call. */
export function CallRow({ call: { callerId, calleeId, video, state, startedAt, durationSec } }) {
  const t = useT();
  const dial = useDial();
  const outgoing = callerId === useSession().uid;
  const missed = !outgoing && (state === 'missed' || state === 'busy');

  const kind = t(video ? 'calls.video' : 'calls.voice');
  const result = durationSec > 0 ? formatDuration(durationSec) : outcomeText(t, state, outgoing);
  const [title, detail] = missed ? [t('calls.status.missed'), t('calls.callBack')] : [kind, result];
  const caption = `${detail} · ${formatClock(t, startedAt)}`;
  return (
    <Card
      label={`${title}, ${caption}`}
      onPress={() => dial({ peerId: outgoing ? calleeId : callerId, video })}
      style={[styles.row, outgoing && styles.own]}
    >
      <Row>
        <IconDisc name={video ? 'videocam' : 'call'} size={40} tone={missed ? 'danger' : 'good'} />
        <Stack gap="none" style={styles.words}>
          <Text bold color={missed ? 'danger' : 'text'}>
            {title}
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
