// A row is `[trigger, what it does, cause]`. The cause makes something happen in the village, and
// gives the event that Firestore would send for it. The rows run from the top down.
import { kidOf } from '@haatbaat/domain/chat/device.js';
import { DAY, HOUR } from '@haatbaat/domain/time.js';
import { Timestamp } from 'firebase-admin/firestore';
import { postFields } from '../../../dev/seed/feed.js';
import { newDevice } from '../../support/chat.js';
import { addQuestion } from '../../support/forums.js';
import { makeFriends } from '../../support/friends.js';
import { addOrder } from '../../support/orders.js';
import { QUOTE } from './consoleRoutes.js';
import { DIRECT_CHAT, GROUP_KEY_ID } from './village.js';

/** `happening(path, work)` gives the event of the document at `path`. A schedule needs none. */
export const triggerRows = ({ context, call, clock, openGateway }, happening) => {
  const { db } = context;
  const storing = (path, fields) => happening(path, () => db.doc(path).set(fields, { merge: true }));
  const messagePath = `conversations/${DIRECT_CHAT}/messages/one`;
  const photo = { url: 'https://files.example/a', thumbUrl: 'https://files.example/b' };
  const onlyIn = async (name) => (await db.collection(name).get()).docs[0];

  return [
    [
      'postCreated',
      'delivers a post',
      () => storing('posts/post', postFields('owner', { photos: [photo], createdAt: new Date() })),
    ],
    [
      'commentWritten',
      'counts a comment',
      () => storing('comments/one', { postId: 'post', authorId: 'friend' }),
    ],
    ['commentWritten', 'takes a hidden one off the count', () => storing('comments/one', { hidden: true })],
    [
      'likeWritten',
      'counts a like',
      () => storing('likes/post_friend', { postId: 'post', userId: 'friend' }),
    ],
    [
      'friendshipWritten',
      'gives a new friend recent posts',
      () => happening('friendships/owner_neighbour', () => makeFriends(context, 'owner', 'neighbour')),
    ],
    [
      'postDeleted',
      'clears up after a post',
      () => happening('postRemovals/post', () => call('owner', 'feed.delete', { postId: 'post' })),
    ],

    [
      'messageWritten',
      'announces a message',
      () =>
        storing(messagePath, {
          senderId: 'owner',
          sentAt: Timestamp.now(),
          mediaUrl: 'https://files.example/c',
        }),
    ],
    ['messageWritten', 'announces its deletion', () => storing(messagePath, { deletedAt: Timestamp.now() })],
    [
      'groupKeyMade',
      'lists who lacks a key',
      () => happening(`conversations/group/groupKeys/${GROUP_KEY_ID}`),
    ],
    [
      'keyGranted',
      'closes a need',
      async () => {
        const need = await onlyIn('conversations/group/keyNeeds');
        return storing('conversations/group/grants/one', {
          needId: need.id,
          to: need.get('devices').map(kidOf),
        });
      },
    ],
    [
      'deviceKeyPublished',
      'welcomes a new phone',
      () => storing('profiles/owner/keys/new', { publicKey: newDevice('owner').publicKey }),
    ],

    ['complaintMailed', 'mails the staff', () => happening('complaints/complaint')],
    [
      'orderChanged',
      'refunds a cancelled order and tells its member',
      async () => {
        const order = await addOrder(context, 'owner', [[{ id: 'UREA' }]], { payMethod: 'online' });
        const answer = await openGateway(order);
        await answer('paid');
        return happening(`orders/${order.id}`, () => call('owner', 'orders.cancel', { orderId: order.id }));
      },
    ],
    [
      'sharedOrderChanged',
      'tells the neighbours',
      async ({ version }) => {
        const { order } = await call('owner', 'together.place', {
          sharedId: 'shared',
          version,
          payMethod: 'cod',
        });
        return happening(`orders/${order.id}`);
      },
    ],
    [
      'pricesMoved',
      'fires an alert',
      async () => {
        await db
          .doc('preferences/owner/priceAlerts/0')
          .set({ ...QUOTE, direction: 'above', targetPaise: 1, setAt: new Date(0), firedAt: null });
        await call('operator', 'console.publishPrices', { rows: [QUOTE] });
        return happening((await onlyIn('priceMoves')).ref.path);
      },
    ],
    [
      'expertChanged',
      'gives a new expert what waits',
      async () => {
        await addQuestion(context, 'owner', { cropTag: 'wheat' });
        return happening('accounts/friend', () =>
          call('operator', 'console.setRole', { uid: 'friend', role: 'expert', expertTags: ['wheat'] }),
        );
      },
    ],
    [
      'accountClosed',
      'erases a member',
      () => happening('deletions/neighbour', () => call('neighbour', 'account.delete')),
    ],

    ['closeLapsedCalls', 'tells of a missed call', () => clock.advance(HOUR)],
    ['sweepOrders', 'releases the stock of an unpaid order', () => clock.advance(HOUR)],
    ['sweepSharedOrders', 'reminds a host', () => clock.advance(3 * HOUR)],
    [
      'resumeDeletions',
      'finishes a deletion',
      () => call('expert', 'account.delete').then(() => clock.advance(2 * HOUR)),
    ],
    ['rotateGroupKeys', 'raises an epoch', () => clock.advance(DAY)],
    ['overdueQuestions', 'opens a question to all', () => clock.advance(DAY)],
    ['dailySummary', 'mails the staff', () => {}],
  ];
};
