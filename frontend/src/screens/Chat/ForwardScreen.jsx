import { forwardMessage } from '../../services/chat/outbox.js';
import { ChatPicker } from './ChatPicker.jsx';
import { useChat } from './useChat.js';

/** Takes the `conversationId` and `messageId` of the message to pass on. */
export function ForwardScreen({ route }) {
  const chat = useChat();
  return <ChatPicker onSend={(conversationId) => forwardMessage(chat, route.params, conversationId)} />;
}
