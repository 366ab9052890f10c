// What this phone knows of each conversation. The chat list is drawn from these summaries alone.
const BLANK = {
  /** The server's head, as last heard. */
  head: {},
  /** In a group: `{ role, joinedAt, changedAt }`. */
  membership: null,
  left: false,
  /** The rules refused a read, so the membership must be looked up. */
  doubted: false,
  muted: false,
  /** Messages deleted on this phone only. */
  hiddenIds: [],

  last: null,
  unread: 0,
  hasUnopened: false,
  deliveredAt: 0,
  readAt: 0,
  /** The member's own cursor as the server has it, and the cursor that everybody else has reached. */
  reported: { deliveredAt: 0, readAt: 0 },
  others: { deliveredAt: 0, readAt: 0 },

  /** How far this phone has acted on each of the head's times. */
  handled: { lastMessageAt: 0, lastDeletedAt: 0, peopleChangedAt: 0, needsAt: 0 },
  deletionsFrom: 0,
};

const savedIn = ({ session }) => session.cache.list('chat/conversations', { keep: true });

export const blankConversation = (id) => ({ ...BLANK, id });

export const conversationOf = (chat, id) => chat.store.getState().conversations[id] ?? blankConversation(id);

export const allConversations = (chat) => Object.values(chat.store.getState().conversations);

export const joinedAtOf = (conversation) => conversation.membership?.joinedAt ?? 0;

export const isBehind = ({ head, handled }, time) => head[time] > handled[time];

export async function loadConversations(chat) {
  const rows = await savedIn(chat).page();
  chat.store.setState({ conversations: Object.fromEntries(rows.map(({ id, value }) => [id, value])) });
}

export function changeConversation(chat, id, changes) {
  const value = { ...conversationOf(chat, id), ...changes };
  chat.store.setState(({ conversations }) => ({ conversations: { ...conversations, [id]: value } }));
  return savedIn(chat).put([{ id, value }]);
}

export const markHandled = (chat, id, times) =>
  changeConversation(chat, id, { handled: { ...conversationOf(chat, id).handled, ...times } });

export function dropConversation(chat, id) {
  chat.store.setState(({ conversations: { [id]: _dropped, ...conversations } }) => ({ conversations }));
  return savedIn(chat).remove([id]);
}
