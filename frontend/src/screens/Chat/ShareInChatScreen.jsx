import { CARD_TYPES } from '@haatbaat/domain/chat/content.js';
import { Card, EmptyState } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { sendCard } from '../../services/chat/outbox.js';
import { ChatPicker } from './ChatPicker.jsx';
import { CardSummary } from './SharedCard.jsx';
import { useChat } from './useChat.js';

export function ShareInChatScreen({ route }) {
  const t = useT();
  const chat = useChat();
  const card = route.params?.card;
  // A browser's address cannot carry the card through a reload.
  if (!CARD_TYPES.includes(card?.kind))
    return <EmptyState icon="share-social-outline" title={t('errors.item/gone')} />;
  return (
    <ChatPicker
      header={
        <Card>
          <CardSummary card={card} />
        </Card>
      }
      onSend={(conversationId) => sendCard(chat, conversationId, card)}
    />
  );
}
