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
  tabs: { Chats: { component: ChatsScreen, useBadge: useUnreadChats } },
  screens: {
    Conversation: { component: ConversationScreen, path: 'chat/:conversationId?' },
    NewChat: { component: NewChatScreen, title: 'chat.newChat', path: 'new-chat' },
    NewChatGroup: { component: NewGroupScreen, title: 'chat.newGroup', path: 'new-chat-group' },
    ChatInfo: { component: ChatInfoScreen, title: 'chat.info', path: inChat('info') },
    EditChatGroup: { component: EditGroupScreen, title: 'chat.editGroup', path: inChat('edit') },
    AddChatMembers: { component: AddMembersScreen, title: 'chat.addMembers', path: inChat('add') },
    ChatInvite: { component: InviteScreen, title: 'chat.invite.title', path: inChat('invite') },
    ForwardMessage: { component: ForwardScreen, title: 'chat.forward', path: inChat('forward/:messageId') },
    JoinChatGroup: { component: JoinGroupScreen, title: 'chat.invite.invited', path: 'join/:code' },
    SafetyNumber: { component: SafetyNumberScreen, title: 'chat.safety.title', path: 'safety-number/:uid' },
    ShareInChat: { component: ShareInChatScreen, title: 'chat.shareInChat', path: 'share-in-chat' },
  },
  senders,
  start,
  erase,
};
