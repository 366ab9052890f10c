import { randomUUID } from 'node:crypto';
import { runRoute } from '@haatbaat/backend/runRoute.js';
import { directId } from '@haatbaat/domain/chat/ids.js';
import { sendText } from '@haatbaat/frontend/src/services/chat/outbox.js';
import { storeMedia } from '../../dev/page/mediaFolder.js';
import { openChatPhone } from './chat.js';
import { addAnswer, addQuestion } from './forums.js';
import { addMember } from './members.js';
import { ADDRESS, orderRequest, storeCart } from './orders.js';
import { addComment, addGroupOf, addPost } from './posts.js';
import { addProduct } from './products.js';

async function talk(context, as, member, friend) {
  const phones = await Promise.all([member, friend].map(({ uid }) => openChatPhone(context, uid)));
  const [conversationId, callId] = [randomUUID(), randomUUID()];
  await as(member, 'chat.createGroup', { name: 'Canal group', conversationId, memberIds: [friend.uid] });
  for (const id of [conversationId, directId(member.uid, friend.uid)])
    await sendText(phones[0].chat, id, `This is ${member.name}`);
  const { queue } = phones[0].session;
  while (queue.items().some(({ state }) => state === 'pending'))
    await new Promise((changed) => queue.store.subscribe(changed));
  await Promise.all(phones.map((phone) => phone.close()));

  const publicKey = (await context.db.doc(`profiles/${member.uid}`).get()).get('publicKey');
  await as(member, 'calls.start', { callId, peerId: friend.uid, video: false, publicKey });
  await as(member, 'calls.end', { callId, talkedSec: 0 });
  return conversationId;
}

async function buy(context, as, member, friend) {
  const [product, operator] = await Promise.all([
    addProduct(context),
    addMember(context, { role: 'operator' }),
  ]);
  const address = { ...ADDRESS, name: member.name, mobile: member.phone };
  const [delivered, open] = await Promise.all(
    [1, 2].map(() => orderRequest(context, [[product]], { address })),
  );
  await storeCart(context, member.uid, [[product]]);
  for (const order of [delivered, open]) await as(member, 'orders.place', order);
  for (const status of ['packed', 'shipped', 'delivered'])
    await as(operator, 'console.moveOrders', { orderIds: [delivered.orderId], status });
  const complaint = {
    topic: 'damaged',
    text: `Ring ${member.name} on ${member.phone}`,
    complaintId: randomUUID(),
  };
  await as(member, 'orders.complain', { orderId: delivered.orderId, ...complaint });
  await as(member, 'catalogue.recommended', { ...address, crops: member.crops });

  const sharedId = randomUUID();
  await as(member, 'together.start', { address, hours: 24, sharedId });
  await as(member, 'together.sentTo', { sharedId, conversationId: directId(member.uid, friend.uid) });
  await as(friend, 'together.join', { sharedId });
  for (const step of ['suspend', 'reinstate']) await as(operator, `console.${step}`, { uid: member.uid });
  return { deliveredId: delivered.orderId, openId: open.orderId };
}

/** Leaves a member's traces in every area, with one order still open. */
export async function useEveryFeature(context, member, friend) {
  const { db } = context;
  const { uid } = member;
  const as = (caller, route, input) => runRoute(context, caller.uid, route, input);

  await db
    .doc(`profiles/${uid}`)
    .update({ photoUrl: await storeMedia(uid, 'photo.jpg', `photo of ${member.name}`) });
  await db.doc(`preferences/${uid}/priceAlerts/0`).set({
    districtId: member.districtId,
    market: 'Ozar',
    commodity: 'Onion',
    direction: 'above',
    targetPaise: 9e6,
    setAt: new Date(),
    firedAt: null,
  });
  await as(friend, 'friends.find', { phone: member.phone });
  await as(member, 'friends.request', { uid: friend.uid });
  await as(friend, 'friends.accept', { uid });
  await as(friend, 'friends.report', { kind: 'member', targetId: uid, reason: 'spam' });

  const postId = await addPost(context, uid, { text: 'The canal opens on Monday' });
  await addComment(context, uid, postId);
  await db.doc(`likes/${postId}_${uid}`).set({ postId, userId: uid });
  const groupId = await addGroupOf(context, [uid, friend.uid]);
  await addQuestion(context, uid, { groupId });
  const questionId = await addQuestion(context, friend.uid, { groupId });
  await addAnswer(context, uid, questionId);
  await as(member, 'forums.vote', { targetType: 'question', targetId: questionId, value: 1 });

  return {
    conversationId: await talk(context, as, member, friend),
    ...(await buy(context, as, member, friend)),
  };
}
