import { directId, isDirect, peerOf } from '@haatbaat/domain/chat/ids.js';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header, Notice, SavedView } from '../../components/index.js';
import { ReportSheet } from '../../components/ReportSheet.jsx';
import { colors, space } from '../../constants/theme.js';
import { useFriendship } from '../../hooks/useFriendship.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { Composer } from './Composer.jsx';
import { ConversationHeader } from './ConversationHeader.jsx';
import { ReplacedNotice, useIsReplaced } from './ReplacedNotice.jsx';
import { Timeline } from './Timeline.jsx';
import { useAppearance, useKnownFriends, useLinkCheck } from './useChat.js';
import { useLinkedChat } from './useLinkedChat.js';
import { useMessageOptions } from './useMessageOptions.js';
import { useThread } from './useThread.js';

function BlockedNotice({ person }) {
  const t = useT();
  const { unblock, busy } = useFriendship(person);
  const action = { label: t('friends.unblock'), icon: 'lock-open-outline', busy, onPress: unblock };
  return (
    <Notice
      tone="neutral"
      icon="ban-outline"
      text={t('chat.youBlocked', person)}
      action={action}
      style={styles.notice}
    />
  );
}

function Conversation({ conversation }) {
  const t = useT();
  const { uid } = useSession();
  const conversationId = conversation.id;
  const appearance = useAppearance(conversation);
  const { friends, blocked } = useKnownFriends();
  const thread = useThread(conversation, blocked);
  const replaced = useIsReplaced();
  const list = useRef(null);
  const composer = useRef(null);
  const [reported, setReported] = useState(null);
  useLinkCheck();

  const isPeer = (person) => isDirect(conversationId) && person.uid === peerOf(conversationId, uid);
  const blockedPeer = blocked.find(isPeer);
  const canWrite = !conversation.left && !blockedPeer && !replaced;
  const showOptions = useMessageOptions(conversation, {
    onReply: canWrite && ((message) => composer.current.replyTo(message)),
    onReport: (id) => setReported({ kind: 'member', id }),
  });

  return (
    <View style={styles.screen}>
      <ConversationHeader
        conversation={conversation}
        appearance={appearance.name ? appearance : (friends.find(isPeer) ?? appearance)}
      />
      <Timeline ref={list} conversation={conversation} thread={thread} onOptions={showOptions} />
      {conversation.left && (
        <Notice tone="neutral" text={t('errors.chat/not-member')} style={styles.notice} />
      )}
      {blockedPeer && <BlockedNotice person={blockedPeer} />}
      {replaced && <ReplacedNotice style={styles.notice} />}
      {canWrite && (
        <Composer
          ref={composer}
          conversationId={conversationId}
          onSent={() => list.current?.scrollToOffset({ offset: 0 })}
        />
      )}
      <ReportSheet target={reported} onClose={() => setReported(null)} />
    </View>
  );
}

/** Takes `conversationId`, or `withUid` for the direct chat with a friend. */
export function ConversationScreen({ route: { params = {} }, navigation }) {
  const t = useT();
  const { uid } = useSession();
  const conversationId = params.withUid ? directId(uid, params.withUid) : (params.conversationId ?? '');
  const linked = useLinkedChat(conversationId);
  useEffect(() => {
    if (params.withUid) navigation.replaceParams({ conversationId });
  }, [navigation, params.withUid, conversationId]);

  if (linked.data) return <Conversation key={conversationId} conversation={linked.data} />;
  return (
    <>
      <Header title={t('common.tabs.chats')} onBack={navigation.goBack} />
      <SavedView saved={linked} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.chatGround },
  notice: { margin: space.sm },
});
