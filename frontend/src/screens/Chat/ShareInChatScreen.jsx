import { CARD_TYPES } from '@haatbaat/domain/chat/content.js';
import { useEffect } from 'react';
import { Card, Gone } from '../../components/index.js';
import { sendCard } from '../../services/chat/outbox.js';
import { ChatPicker } from './ChatPicker.jsx';
import { CardSummary, screenOf } from './SharedCard.jsx';
import { useChat } from './useChat.js';

export function ShareInChatScreen({ route, navigation }) {
  const chat = useChat();
  const card = route.params?.card;

  // A browser's address holds only the card's kind and id, so a reload returns to the item.
  useEffect(() => {
    const [kind, id] = typeof card === 'string' ? card.split('/') : [];
    if (id && CARD_TYPES.includes(kind)) navigation.replace(...screenOf({ kind, id }));
  }, [card, navigation]);

  if (!CARD_TYPES.includes(card?.kind)) return <Gone />;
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
