import { isDirect } from '@haatbaat/domain/chat/ids.js';
import { Avatar, SavedView, Stack, SwitchRow, Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { setMuted } from '../../services/chat/cursors.js';
import { DirectInfo } from './DirectInfo.jsx';
import { GroupInfo } from './GroupInfo.jsx';
import { useAppearance, useChat } from './useChat.js';
import { useLinkedChat } from './useLinkedChat.js';

function ChatInfo({ conversation }) {
  const t = useT();
  const chat = useChat();
  const appearance = useAppearance(conversation);
  const Info = isDirect(conversation.id) ? DirectInfo : GroupInfo;
  return (
    <Info
      conversation={conversation}
      portrait={
        <Stack gap="sm" align="center">
          <Avatar size={88} {...appearance} />
          <Text center variant="price">
            {appearance.name}
          </Text>
        </Stack>
      }
      muteRow={
        <SwitchRow
          icon="notifications-off-outline"
          title={t('chat.mute')}
          value={conversation.muted}
          onChange={(muted) => setMuted(chat, conversation.id, muted)}
        />
      }
    />
  );
}

export function ChatInfoScreen({ route }) {
  return (
    <SavedView saved={useLinkedChat(route.params.conversationId)}>
      {(conversation) => <ChatInfo conversation={conversation} />}
    </SavedView>
  );
}
