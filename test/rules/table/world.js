// Who tries each collection, and the documents that the rules look up about them.
import { DAY } from '@haatbaat/domain/time.js';

/** Each tries a document of their own. The last has deleted their account, and still holds a token. */
export const OWNERS = ['owner', 'suspended', 'deleted'];

/**
 * These try the owner's document. A visitor is not signed in, and a stranger has no tie to anybody.
 * The member is each owner's friend, and is in their forum, chat group, call and shared order.
 */
export const OTHERS = ['visitor', 'stranger', 'member', 'expert', 'operator'];

export const PUBLIC_KEY = `${'K'.repeat(86)}==`;
export const KID = 'a'.repeat(32);
export const GROUP_KEY_ID = `1_member_${KID}`;
export const JOINED_AT = new Date(1000);
export const CALL_STARTED_AT = 1000;

export const INSIDERS = [...OWNERS, 'member'];
const account = (role, suspended = false) => ({ role, suspended });
const TOMORROW = Date.now() + DAY;
const sharedOrder = { status: 'open', closesAt: TOMORROW, peopleIds: INSIDERS };
const call = (uid, state) => ({ memberIds: [uid, 'member'], state, startedAt: CALL_STARTED_AT });

const tiesOf = (uid) => ({
  [`profiles/${uid}`]: { publicKey: PUBLIC_KEY },
  [`friendships/${uid}_member`]: { userId: uid, status: 'accepted' },
  [`friendships/member_${uid}`]: { userId: 'member', status: 'accepted' },
  [`memberships/${uid}`]: { groupIds: ['forum'] },
  [`chatMembers/village_${uid}`]: { uid, joinedAt: JOINED_AT },
  [`calls/${uid}`]: call(uid, 'ringing'),
});

export const WORLD = Object.assign(
  {
    'accounts/owner': account('member'),
    'accounts/suspended': account('member', true),
    'accounts/signedOut': { ...account('member'), signInsFromSec: 1 },
    'accounts/paused': {
      ...account('member'),
      pausedUntil: { messages: TOMORROW, likes: TOMORROW, keys: TOMORROW },
    },
    'accounts/stranger': account('member'),
    'accounts/member': account('member'),
    'accounts/expert': account('expert'),
    'accounts/operator': account('operator'),
    'profiles/stranger': { publicKey: PUBLIC_KEY },
    'posts/for-friends': { authorId: 'member', groupId: null },
    'posts/of-a-stranger': { authorId: 'stranger', groupId: null },
    'calls/ended': call('owner', 'ended'),
    'conversations/village/state/epoch': { epoch: 1 },
    [`conversations/village/groupKeys/${GROUP_KEY_ID}`]: { epoch: 1 },
    'conversations/village/keyNeeds/need': { keyId: GROUP_KEY_ID, passedOver: [] },
    'sharedOrders/open': sharedOrder,
    'sharedOrders/closed': { ...sharedOrder, closesAt: 0 },
    'sharedOrders/placed': { ...sharedOrder, status: 'placed' },
  },
  ...[...INSIDERS, 'signedOut', 'paused'].map(tiesOf),
);

export const ANYBODY_SIGNED_IN = [...OWNERS, ...OTHERS.filter((uid) => uid !== 'visitor')];
export const OWNER_WRITES = { create: ['owner'], update: ['owner'] };
export const INSIDERS_READ = { get: INSIDERS, list: INSIDERS };
export const HELD_UP = { 'from a signed-out phone': { by: 'signedOut' }, 'during a pause': { by: 'paused' } };
