import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  List,
  MaxTextScale,
  NoMatch,
  SavedView,
  SearchBox,
  UpdatedLabel,
} from '../../components/index.js';
import { colors, MAX_BAR_SCALE, radius, shadows, space, TOUCH_TARGET } from '../../constants/theme.js';
import { useToday } from '../../hooks/useNow.js';
import { usePeopleSearch } from '../../hooks/usePeopleSearch.js';
import { useT } from '../../i18n/language.js';
import { ChatRow } from './ChatRow.jsx';
import { ReplacedNotice, useIsReplaced } from './ReplacedNotice.jsx';
import { useKnownFriends, useLinkCheck } from './useChat.js';
import { useChatList } from './useChatList.js';

const FEW_CHATS = 5;

export function ChatsScreen({ navigation }) {
  const t = useT();
  const list = useChatList();
  const { query, setQuery, found } = usePeopleSearch(list.chats);
  const { statusOf } = useKnownFriends();
  const replaced = useIsReplaced();
  const today = useToday();
  useLinkCheck();

  const nothing = query ? (
    <NoMatch />
  ) : (
    <EmptyState icon="chatbubbles-outline" title={t('chat.none')} hint={t('chat.noneHint')} />
  );
  return (
    <View style={styles.screen}>
      <List
        flush
        data={found}
        renderItem={({ item }) => (
          <ChatRow
            conversation={item}
            today={today}
            isFromBlocked={item.membership && statusOf(item.last?.senderId) === 'blocked'}
            onPress={() => navigation.navigate('Conversation', { conversationId: item.id })}
          />
        )}
        contentStyle={styles.list}
        ListHeaderComponent={
          <>
            {replaced && <ReplacedNotice style={styles.above} />}
            {list.chats.length > FEW_CHATS && (
              <SearchBox label={t('chat.search')} value={query} onChange={setQuery} style={styles.above} />
            )}
            <UpdatedLabel onlyIfStale saved={list} style={styles.above} />
          </>
        }
        ListEmptyComponent={<SavedView saved={list}>{() => nothing}</SavedView>}
      />
      <MaxTextScale value={MAX_BAR_SCALE}>
        <Button
          icon="chatbubble-ellipses"
          label={t('chat.newChat')}
          onPress={() => navigation.navigate('NewChat')}
          style={styles.start}
        />
      </MaxTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  list: { flexGrow: 1, paddingTop: space.sm, paddingBottom: TOUCH_TARGET + 2 * space.lg },
  above: { marginHorizontal: space.lg, marginVertical: space.xs },
  start: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: radius.pill,
    ...shadows.floating,
  },
});
