import { isDirect } from '@haatbaat/domain/chat/ids.js';
import { formatWhen } from '@haatbaat/domain/dates.js';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Icon, MaxTextScale, Row, Stack, Text, Touchable } from '../../components/index.js';
import { MAX_BAR_SCALE, space } from '../../constants/theme.js';
import { useSession } from '../../hooks/useSession.js';
import { useTextScale } from '../../hooks/useTextScale';
import { useT } from '../../i18n/language.js';
import { describeCall } from '../Calls/useCall.js';
import { wordsFor } from './messageWords.js';
import { Ticks } from './Ticks.jsx';
import { useAppearance, usePersonName } from './useChat.js';

// With less room than this for the name, the time goes below it.
const NAME_WIDTH = 120;

export function ChatRow({ conversation, today, isFromBlocked, onPress }) {
  const t = useT();
  const textScale = useTextScale();
  const { uid } = useSession();
  const { id, last, call, at, unread, muted } = conversation;
  const appearance = useAppearance(conversation);
  const sender = usePersonName(last?.senderId);

  const message = last
    ? wordsFor(t, isFromBlocked ? { status: 'blocked' } : last)
    : { text: t('chat.noMessages') };
  const { icon, text, missed } = call ? describeCall(t, uid, call) : message;
  const preview = last && sender && !isDirect(id) ? `${sender.split(' ')[0]}: ${text}` : text;
  const time = formatWhen(t, at, today);
  const spoken = [
    appearance.name,
    unread && t('chat.unread', { number: unread }),
    preview,
    time,
    muted && t('chat.muted'),
  ];

  return (
    <Touchable label={spoken.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <Avatar size={52} {...appearance} />
      <MaxTextScale value={MAX_BAR_SCALE}>
        <Stack grow gap="none">
          <Row wrap gap="xs" align="baseline">
            <Text bold numberOfLines={2} style={{ flexGrow: 1, flexBasis: NAME_WIDTH * textScale }}>
              {appearance.name}
            </Text>
            <Text
              variant="small"
              bold={unread > 0}
              color={unread > 0 ? 'green' : 'secondary'}
              maxFontSizeMultiplier={1.15}
            >
              {time}
            </Text>
          </Row>
          <Row gap="xs">
            {!call && <Ticks state={last?.state} />}
            {icon && <Icon name={icon} size={16} color={missed ? 'danger' : 'secondary'} />}
            <Text
              variant="caption"
              color={unread > 0 ? 'text' : 'secondary'}
              numberOfLines={last ? 1 : 2}
              style={styles.fill}
            >
              {preview}
            </Text>
            {muted && <Icon name="notifications-off" size={16} color="secondary" />}
            <Badge count={unread} color={muted ? 'secondary' : 'green'} />
          </Row>
        </Stack>
      </MaxTextScale>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  fill: { flex: 1 },
});
