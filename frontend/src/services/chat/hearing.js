// An open conversation's listener. Firestore's replies are wordy, and after a long break it sends a
// whole result again, so the listener asks for little and our server is asked for the rest.
import { MESSAGES_A_PAGE } from '@haatbaat/domain/chat/limits.js';
import { cursorOf, fetchPage, messagesFrom, OVERLAP, storeNewest } from './fetching.js';
import { letPass, listen } from './remote.js';

// The fewest that show whether any message was missed.
const FEW = 2;

/** Also fetches what lies between these and the phone's newest message, or else leaves a gap there. */
async function storeFew(chat, conversationId, heard) {
  const from = await cursorOf(chat, conversationId);
  const { id, sentAt } = heard[FEW - 1] ?? {};
  if (!(sentAt >= from)) return storeNewest(chat, conversationId, heard);
  const between = await fetchPage(chat, conversationId, { from, before: { id, sentAt } }).catch(letPass);
  return storeNewest(chat, conversationId, [...heard, ...(between?.messages ?? [])], { skipsSome: !between });
}

/** Messages this close may both have overtaken another, which would then never be among the newest few. */
const isCrowded = (heard) => heard.length === FEW && heard[0].sentAt - heard.at(-1).sentAt < OVERLAP;

/** Stores messages as they come, and calls `onHeard` after each answer. Gives its own stop. */
export function hearMessages(chat, conversationId, onHeard) {
  let stop;
  let stopped = false;
  let turn = Promise.resolve();

  function start(from, limit) {
    if (stopped) return;
    stop = listen(chat.session, messagesFrom(conversationId, from, limit), (heard) => {
      if (limit === FEW && isCrowded(heard)) {
        stop();
        start(Math.max(from, heard.at(-1).sentAt - OVERLAP), MESSAGES_A_PAGE);
      }
      const store = () => (limit === FEW ? storeFew : storeNewest)(chat, conversationId, heard);
      turn = turn.then(store, store);
      return turn.then(onHeard);
    });
  }

  cursorOf(chat, conversationId).then((from) => start(from, FEW));
  return () => {
    stopped = true;
    stop?.();
  };
}
