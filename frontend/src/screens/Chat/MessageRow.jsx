import { isDirect } from '@haatbaat/domain/chat/ids.js';
import { formatClock } from '@haatbaat/domain/dates.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, PendingWrite, Remark, Row, Text, Touchable } from '../../components/index.js';
import { ListenButton } from '../../components/ListenButton.jsx';
import { colors, radius, shadows, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { discardUnsent } from '../../services/chat/outbox.js';
import { Attachment } from './Attachment.jsx';
import { wordsFor } from './messageWords.js';
import { Quote } from './Quote.jsx';
import { SharedCard } from './SharedCard.jsx';
import { Ticks } from './Ticks.jsx';
import { useChat, usePersonName } from './useChat.js';

function WhyUnsent({ message: { id, state, error } }) {
  const t = useT();
  const chat = useChat();
  return (
    <View style={styles.whyUnsent}>
      {state === 'failed' ? (
        <PendingWrite item={{ id, state, error }} onDiscard={() => discardUnsent(chat, id)} />
      ) : (
        <Text variant="caption" color="body">
          {t.error(error)}
        </Text>
      )}
    </View>
  );
}

/** `state` is set for the member's own messages only. */
export const MessageRow = memo(function MessageRow({ message, state, quote, startsRun, onOptions, onQuote }) {
  const t = useT();
  const sender = usePersonName(message.senderId);
  const { text, card, attachment, forwarded } = message.content ?? {};
  const mine = Boolean(state);
  const faint = mine ? 'onForestSoft' : 'secondary';
  const showOptions = () => onOptions(message);

  const words = (
    <Row wrap align="flex-end" style={styles.words}>
      {message.status !== 'open' && <Remark color={faint} {...wordsFor(t, message)} />}
      {text ? <Text color={mine ? 'white' : 'text'}>{text}</Text> : null}
      <Row gap="xs" style={styles.time}>
        <Text variant="small" color={faint}>
          {formatClock(t, message.sentAt)}
        </Text>
        <Ticks onDark state={state} />
      </Row>
    </Row>
  );
  // A bubble of words is one button. One with controls of its own has its options beside it.
  const hasControls = Boolean(card || attachment);

  return (
    <View style={startsRun ? styles.firstOfRun : styles.laterInRun}>
      <View style={[styles.row, mine && styles.myRow]}>
        <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
          {startsRun && !mine && !isDirect(message.conversationId) && (
            <Text bold variant="caption" color="green" numberOfLines={1} style={styles.inset}>
              {sender}
            </Text>
          )}
          {forwarded ? (
            <View style={styles.inset}>
              <Remark icon="arrow-redo" text={t('chat.forwarded')} color={faint} />
            </View>
          ) : null}
          {quote && (
            <Touchable onPress={() => onQuote(quote.id)}>
              <Quote quote={quote} />
            </Touchable>
          )}
          {card && <SharedCard card={card} onLongPress={showOptions} />}
          {attachment && <Attachment message={message} mine={mine} onLongPress={showOptions} />}
          {hasControls ? (
            words
          ) : (
            <Touchable
              accessibilityHint={t('chat.messageOptions')}
              hitSlop={space.sm}
              onPress={showOptions}
              onLongPress={showOptions}
              style={styles.plain}
            >
              {words}
            </Touchable>
          )}
        </View>
        {hasControls && (
          <IconButton
            icon="ellipsis-vertical"
            size={20}
            color="secondary"
            label={t('chat.messageOptions')}
            onPress={showOptions}
          />
        )}
        {!hasControls && !mine && text ? <ListenButton iconOnly color="secondary" text={text} /> : null}
      </View>
      {message.error && <WhyUnsent message={message} />}
    </View>
  );
});

const TAIL = 4;
const styles = StyleSheet.create({
  firstOfRun: { paddingTop: space.md },
  laterInRun: { paddingTop: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  myRow: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    maxWidth: '85%',
    gap: 2,
    padding: space.xs,
    borderRadius: radius.control,
    ...shadows.card,
  },
  mine: { backgroundColor: colors.greenDeep, borderBottomRightRadius: TAIL },
  theirs: { backgroundColor: colors.card, borderBottomLeftRadius: TAIL },
  inset: { paddingHorizontal: space.sm },
  plain: { paddingVertical: space.xs },
  words: { rowGap: 0, paddingHorizontal: space.sm },
  time: { marginLeft: 'auto' },
  whyUnsent: { alignSelf: 'flex-end', maxWidth: '85%', marginVertical: space.xs },
});
