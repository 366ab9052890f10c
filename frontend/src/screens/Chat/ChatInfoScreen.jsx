import { isDirect } from '@haatbaat/domain/chat/ids.js';
import { Avatar, Loading, Stack, SwitchRow, Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { setMuted } from '../../services/chat/cursors.js';
import { DirectInfo } from './DirectInfo.jsx';
import { GroupInfo } from './GroupInfo.jsx';
import { useAppearance, useChat, useChatState, useConversation } from './useChat.js';

export function ChatInfoScreen({ route }) {
  const t = useT();
  const chat = useChat();
  const conversation = useConversation(route.params.conversationId);
  const appearance = useAppearance(conversation);
  if (!useChatState(({ loaded }) => loaded)) return <Loading />;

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
