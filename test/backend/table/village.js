// A village in which `owner` has one of everything, under ids that the tables can name.
import { directId } from '@haatbaat/domain/chat/ids.js';
import { newDevice } from '../../support/chat.js';
import { addAnswer, addQuestion, expertIn } from '../../support/forums.js';
import { makeFriends } from '../../support/friends.js';
import { addMember } from '../../support/members.js';
import { addOrder, ADDRESS, storeCart } from '../../support/orders.js';
import { addPost } from '../../support/posts.js';
import { addProduct } from '../../support/products.js';

export const PHONE = '9811100001';
const PRIVATE_WORDS = 'Meant for few';
/** What no reply to a stranger may hold. */
export const SECRETS = [PHONE, ADDRESS.mobile, ADDRESS.landmark, PRIVATE_WORDS];

export const ownerDevice = newDevice('owner');
export const DIRECT_CHAT = directId('owner', 'friend');
export const GROUP_KEY_ID = `1_friend_${'a'.repeat(32)}`;
/** Later than anything in the village. */
export const CURSOR = '9999999999.0.last';
export const NEWS = { title: { en: 'Rain is coming' }, body: { en: 'Cover the onions.' } };
export const SHOW = { title: { en: 'Soil hour' }, kind: 'podcast', language: 'en' };
export const EPISODE = { showId: 'show', title: { en: 'Lime' }, streamUrl: 'https://media.example/1.mp3' };

const PEOPLE = {
  owner: { phone: PHONE },
  friend: {},
  stranger: {},
  expert: expertIn(['onion']),
  operator: { role: 'operator' },
  suspended: { suspended: true },
  neighbour: { phone: ADDRESS.mobile },
};

async function socialise({ context, call }) {
  await call('owner', 'forums.setMembership', { groupId: 'general', joined: true });
  await addQuestion(context, 'friend', { id: 'friends-question' });
  await addAnswer(context, 'expert', 'question', { id: 'experts-answer' });
  await addAnswer(context, 'owner', 'friends-question', { id: 'answer' });
  return { postId: await addPost(context, 'owner', { text: PRIVATE_WORDS }) };
}

async function talk({ context: { db }, call }) {
  const group = { conversationId: 'group' };
  const friendsKey = newDevice('friend').publicKey;
  await db.doc('profiles/owner').update({ publicKey: ownerDevice.publicKey });
  await db.doc('profiles/friend').update({ publicKey: friendsKey });
  await call('owner', 'chat.createGroup', { ...group, name: 'Canal group', memberIds: ['friend'] });
  await db.doc(`conversations/group/groupKeys/${GROUP_KEY_ID}`).set({ epoch: 1 });
  await call('friend', 'calls.start', {
    callId: 'call',
    peerId: 'owner',
    video: false,
    publicKey: friendsKey,
  });
  return call('owner', 'chat.invite', { ...group, active: true });
}

async function buy({ context, call }) {
  const product = await addProduct(context, { sku: 'UREA', stock: 1000 });
  await call('operator', 'console.saveShop', { maxOpenCashOrders: 100 });
  await storeCart(context, 'owner', [[product]]);
  for (const [orderId, payMethod] of Object.entries({ order: 'cod', delivered: 'cod', unpaid: 'online' }))
    await addOrder(context, 'owner', [[product]], { orderId, payMethod });
  for (const status of ['packed', 'shipped', 'delivered'])
    await call('operator', 'console.moveOrders', { orderIds: ['delivered'], status });
  await call('owner', 'orders.complain', {
    orderId: 'delivered',
    complaintId: 'complaint',
    topic: 'other',
    text: PRIVATE_WORDS,
  });

  for (const sharedId of ['shared', 'unwanted']) {
    await call('owner', 'together.start', { sharedId, address: ADDRESS, hours: 3 });
    await call('owner', 'together.sentTo', { sharedId, conversationId: DIRECT_CHAT });
    await call('friend', 'together.join', { sharedId });
    await context.db.doc(`sharedOrders/${sharedId}/shares/friend`).set({ quantities: { UREA: 1 } });
  }
  return { version: (await call('owner', 'together.get', { sharedId: 'shared' })).version };
}

async function publish({ call }) {
  await call('operator', 'console.saveNews', { id: 'news', ...NEWS });
  await call('operator', 'console.saveMedia', { id: 'show', ...SHOW });
  await call('operator', 'console.saveEpisode', { id: 'episode', ...EPISODE });
}

/** Gives what the server named: the `postId`, the invite's `code` and the shared order's `version`. */
export async function buildVillage(backend) {
  const { context } = backend;
  await Promise.all(Object.entries(PEOPLE).map(([uid, details]) => addMember(context, { uid, ...details })));
  await makeFriends(context, 'owner', 'friend');
  await addQuestion(context, 'owner', { id: 'question', cropTag: 'onion' });
  return Object.assign(...(await Promise.all([socialise, talk, buy, publish].map((live) => live(backend)))));
}
