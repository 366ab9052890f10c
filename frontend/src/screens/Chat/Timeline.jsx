import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, List, Loading } from '../../components/index.js';
import { colors, shadows, space } from '../../constants/theme.js';
import { useSteady } from '../../hooks/useLatest.js';
import { useOnline } from '../../hooks/useNetwork.js';
import { useT } from '../../i18n/language.js';
import { CallRow } from '../Calls/CallRow.jsx';
import { MessageRow } from './MessageRow.jsx';
import { DayLine, GapLine, KeyChangeLine, Line, UnreadLine } from './TimelineLines.jsx';
import { createPaging } from './useGapFill.js';

const FAR_FROM_NEWEST = 400;

function Beginning({ conversation: { head, left }, thread: { entries, heard } }) {
  const t = useT();
  const online = useOnline();
  const isAwaited = entries.length === 0 && head.lastMessageAt && !heard && !left;
  if (!isAwaited) return <Line icon="lock-closed" text={t('chat.encrypted')} />;
  return online ? <Loading /> : <Line icon="cloud-offline-outline" text={t('chat.earlierOffline')} />;
}

/** The conversation, from the bottom up. `ref` is the list's. */
export function Timeline({ ref, conversation, thread, onOptions }) {
  const t = useT();
  const [scrolledUp, setScrolledUp] = useState(false);
  const [paging] = useState(createPaging);
  const shownEntries = useDeferredValue(thread.entries);

  const showMessage = useSteady((id) => {
    const index = shownEntries.findIndex(({ key }) => key === id);
    if (index >= 0) ref.current.scrollToIndex({ index, viewPosition: 0.5 });
  });

  function noteScroll({ nativeEvent: { contentOffset } }) {
    setScrolledUp(contentOffset.y > FAR_FROM_NEWEST);
    paging.setState({ scrolled: contentOffset.y > 0 });
  }

  const drawers = {
    message: ({ message, state, quote, startsRun }) => (
      <MessageRow
        message={message}
        state={state}
        quote={quote}
        startsRun={startsRun}
        onOptions={onOptions}
        onQuote={showMessage}
      />
    ),
    call: ({ call }) => (
      <View style={styles.call}>
        <CallRow call={call} />
      </View>
    ),
    day: ({ day }) => <DayLine day={day} />,
    gap: ({ gap }, index) => <GapLine gap={gap} index={index} fill={thread.fill} paging={paging} />,
    keyChange: ({ uid }) => <KeyChangeLine uid={uid} />,
    otherDevice: () => <Line icon="phone-portrait-outline" text={t('chat.otherDevice')} />,
    unread: () => <UnreadLine />,
  };

  return (
    <View style={styles.fill}>
      <List
        flush
        inverted
        ref={ref}
        data={thread.entries}
        renderItem={({ item, index }) => drawers[item.kind](item, index)}
        contentStyle={styles.content}
        initialNumToRender={12}
        windowSize={5}
        onEndReached={thread.loadEarlier}
        onEndReachedThreshold={0.5}
        onScroll={noteScroll}
        scrollEventThrottle={100}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          ref.current.scrollToOffset({ offset: index * averageItemLength })
        }
        ListFooterComponent={
          thread.loaded && !thread.hasEarlier ? (
            <Beginning conversation={conversation} thread={thread} />
          ) : null
        }
      />
      {scrolledUp && (
        <IconButton
          icon="chevron-down"
          label={t('chat.toNewest')}
          onPress={() => ref.current.scrollToOffset({ offset: 0 })}
          style={styles.toNewest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: space.md, paddingVertical: space.sm },
  call: { paddingTop: space.md },
  toNewest: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
});
