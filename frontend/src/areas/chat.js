import { AddMembersScreen } from '../screens/Chat/AddMembersScreen.jsx';
import { ChatInfoScreen } from '../screens/Chat/ChatInfoScreen.jsx';
import { ChatsScreen } from '../screens/Chat/ChatsScreen.jsx';
import { ConversationScreen } from '../screens/Chat/ConversationScreen.jsx';
import { EditGroupScreen } from '../screens/Chat/EditGroupScreen.jsx';
import { ForwardScreen } from '../screens/Chat/ForwardScreen.jsx';
import { InviteScreen } from '../screens/Chat/InviteScreen.jsx';
import { JoinGroupScreen } from '../screens/Chat/JoinGroupScreen.jsx';
import { NewChatScreen } from '../screens/Chat/NewChatScreen.jsx';
import { NewGroupScreen } from '../screens/Chat/NewGroupScreen.jsx';
import { SafetyNumberScreen } from '../screens/Chat/SafetyNumberScreen.jsx';
import { ShareInChatScreen } from '../screens/Chat/ShareInChatScreen.jsx';
import { useUnreadChats } from '../screens/Chat/useChat.js';
import { erase, senders, start } from '../services/chat/index.js';

const inChat = (path) => `chat/:conversationId/${path}`;

export default {
  tabs: { Chats: { getComponent: () => ChatsScreen, useBadge: useUnreadChats } },
  screens: {
    Conversation: { getComponent: () => ConversationScreen, path: 'chat/:conversationId?' },
    NewChat: { getComponent: () => NewChatScreen, title: 'chat.newChat', path: 'new-chat' },
    NewChatGroup: { getComponent: () => NewGroupScreen, title: 'chat.newGroup', path: 'new-chat-group' },
    ChatInfo: { getComponent: () => ChatInfoScreen, title: 'chat.info', path: inChat('info') },
    EditChatGroup: { getComponent: () => EditGroupScreen, title: 'chat.editGroup', path: inChat('edit') },
    AddChatMembers: { getComponent: () => AddMembersScreen, title: 'chat.addMembers', path: inChat('add') },
    ChatInvite: { getComponent: () => InviteScreen, title: 'chat.invite.title', path: inChat('invite') },
    ForwardMessage: {
      getComponent: () => ForwardScreen,
      title: 'chat.forward',
      path: inChat('forward/:messageId'),
    },
    JoinChatGroup: { getComponent: () => JoinGroupScreen, title: 'chat.invite.invited', path: 'join/:code' },
    SafetyNumber: {
      getComponent: () => SafetyNumberScreen,
      title: 'chat.safety.title',
      path: 'safety-number/:uid',
    },
    ShareInChat: {
      getComponent: () => ShareInChatScreen,
      title: 'chat.shareInChat',
      path: 'share-in-chat',
      stringify: { card: (card) => (card.kind ? `${card.kind}/${card.id}` : card) },
    },
  },
  senders,
  start,
  erase,
};
