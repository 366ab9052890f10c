import { SECOND } from '@haatbaat/domain/time.js';
import { ownMember } from '../profile/member.js';
import { restoreCursorsAndMutes } from './cursors.js';
import { ensurePublished } from './identity.js';
import { personOf, refreshPeople } from './people.js';
import { acceptRefusal, letPass } from './remote.js';
import { startUpkeep } from './upkeep.js';
import { LIST_HEARD, startWatching } from './watching.js';

const RETRY_AFTER = 15 * SECOND;

/** Publishes a new phone's key, and notices when another phone has taken over. */
async function checkOwnKeys(chat, profile) {
  const me = personOf(chat, chat.session.uid);
  const differs = (slot) => profile[slot] && profile[slot] !== me[slot];
  if (me && ['publicKey', 'litePublicKey'].some(differs)) await refreshPeople(chat, [me.uid]);
  await ensurePublished(chat).catch(acceptRefusal);
}

/** Listens and fetches while the account is open, from the moment that it has a profile. Gives its own stop. */
export function startChat(chat) {
  const { cache, connection } = chat.session;
  const stops = [() => chat.keyWaits.forEach((wait) => wait.stop())];
  let [stopped, following] = [false, false];
  let lastTry = chat.ready;

  async function begin() {
    const { profile } = (await cache.read(ownMember.key)).value;
    if (stopped || !profile || !connection.isOnline()) return;
    const isFirstRun = !following && !(await cache.read(LIST_HEARD));
    await Promise.all([checkOwnKeys(chat, profile), isFirstRun && restoreCursorsAndMutes(chat)]);
    if (!stopped && !following) stops.push(...startWatching(chat), ...startUpkeep(chat));
    following = true;
  }

  function tryToBegin() {
    lastTry = lastTry.then(begin, begin).catch((error) => {
      setTimeout(tryToBegin, RETRY_AFTER);
      letPass(error);
    });
  }

  chat.running = true;
  stops.push(cache.subscribe(ownMember.key, tryToBegin), connection.onReturn(tryToBegin));
  tryToBegin();
  return () => {
    stopped = true;
    chat.running = false;
    stops.forEach((stop) => stop());
  };
}
