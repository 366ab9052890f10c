// A process of its own, since the Admin SDK and a second phone's chat need plain Node.
// It stores a member with something to see on every screen, and then acts as their friend.
import { randomUUID } from 'node:crypto';
import { runRoute } from '@haatbaat/backend/runRoute.js';
import { directId } from '@haatbaat/domain/chat/ids.js';
import { sendCard, sendText } from '@haatbaat/frontend/src/services/chat/outbox.js';
import { emulatorContext } from '../../../dev/emulatorContext.js';
import { openChatPhone } from '../../support/chat.js';
import { addAnswer, addQuestion } from '../../support/forums.js';
import { codeSentTo } from '../../support/inbox.js';
import { addMember, unusedPhone } from '../../support/members.js';
import { ADDRESS, orderRequest, storeCart } from '../../support/orders.js';
import { addComment, addGroupOf, addPost } from '../../support/posts.js';
import { addProduct } from '../../support/products.js';

// An expert in a common crop would draw other tests' questions out of the general queue.
const RARE_CROP = 'arecanut';

const context = emulatorContext();
const as = ({ uid }, route, input) => runRoute(context, uid, route, input);

const [member, friend, operator, product] = await Promise.all([
  addMember(context, { name: 'Asha More', role: 'expert', expertTags: [RARE_CROP], expertLanguages: ['en'] }),
  addMember(context, { name: 'Dinesh Gavit' }),
  addMember(context, { role: 'operator' }),
  addProduct(context, { name: { en: 'Riverbank Silt' } }),
]);
const friendsPhone = await openChatPhone(context, friend.uid);
const directChatId = directId(member.uid, friend.uid);

async function addWritings() {
  await as(member, 'friends.request', { uid: friend.uid });
  await as(friend, 'friends.accept', { uid: member.uid });
  const groupId = await addGroupOf(context, [member.uid, friend.uid]);
  const photos = [{ url: 'https://media.example/canal.jpg', thumbUrl: 'https://media.example/small.jpg' }];
  const postId = await addPost(context, member.uid, { groupId, photos, text: 'The canal opens on Monday' });
  await addComment(context, friend.uid, postId);
  const questionId = await addQuestion(context, member.uid, { groupId, title: 'Why do my bulbs split?' });
  await addAnswer(context, friend.uid, questionId);
  await addQuestion(context, friend.uid, { groupId, cropTag: RARE_CROP, title: 'Is this a rust?' });
  return { groupId, postId, questionId };
}

async function addOrders() {
  const order = await orderRequest(context, [[product]]);
  await as(member, 'orders.place', order);
  for (const status of ['packed', 'shipped', 'delivered'])
    await as(operator, 'console.moveOrders', { orderIds: [order.orderId], status });
  await storeCart(context, member.uid, [[product]]);
  const sharedId = randomUUID();
  await as(member, 'together.start', { address: ADDRESS, hours: 24, sharedId });
  return { productId: product.id, orderId: order.orderId, sharedId };
}

async function addChatGroup() {
  const conversationId = randomUUID();
  await as(member, 'chat.createGroup', { name: 'Canal group', conversationId, memberIds: [] });
  const { code } = await as(member, 'chat.invite', { conversationId, active: true });
  return { conversationId, code };
}

const actions = {
  codeSentTo,
  unusedPhone,

  prepare: async () => ({
    phone: member.phone,
    districtId: member.districtId,
    uid: friend.uid,
    directChatId,
    ...(await addWritings()),
    ...(await addOrders()),
    ...(await addChatGroup()),
  }),

  async write(text) {
    await sendCard(friendsPhone.chat, directChatId, { kind: 'product', id: product.id, title: 'Silt' });
    await sendText(friendsPhone.chat, directChatId, text);
  },

  read: async () =>
    (await friendsPhone.rows(directChatId)).map(({ type, content }) => content && (content.text ?? type)),

  async ring() {
    const { publicKey } = friendsPhone.chat.device;
    await as(friend, 'calls.start', { callId: randomUUID(), peerId: member.uid, video: false, publicKey });
  },
};

process.on('message', async ([name, input]) => process.send({ result: await actions[name](input) }));
process.on('disconnect', () => process.exit());
process.send({});
