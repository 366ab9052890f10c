import { SavedView } from '../../components/index.js';
import { forwardMessage } from '../../services/chat/outbox.js';
import { ChatPicker } from './ChatPicker.jsx';
import { useChat } from './useChat.js';
import { useLinkedMessage } from './useLinkedChat.js';

/** Takes the `conversationId` and `messageId` of the message to pass on. */
export function ForwardScreen({ route }) {
  const chat = useChat();
  const forward = (conversationId) => forwardMessage(chat, route.params, conversationId);
  return (
    <SavedView saved={useLinkedMessage(route.params)}>{() => <ChatPicker onSend={forward} />}</SavedView>
  );
}
