// A row is `[access, input, refusal]`. The input names the owner's things, and `refusal` is the code
// that a stranger gets for it. A row with none is open to a stranger, or acts only on the caller.
// The owner's calls are made from the top down, so a row that ends something comes after its users.
import { randomUUID } from 'node:crypto';
import { ADDRESS } from '../../support/orders.js';
import { CURSOR, DIRECT_CHAT, GROUP_KEY_ID, ownerDevice, PHONE } from './village.js';

const { kid, publicKey } = ownerDevice;
const { stateId, districtId } = ADDRESS;
const language = 'en';
const [DENIED, GONE, NO_ORDER, NOT_IN_GROUP] = [
  'access/denied',
  'item/gone',
  'order/not-found',
  'chat/not-member',
];

const call = { callId: 'call' };
const group = { conversationId: 'group' };
const order = { orderId: 'order', language };
const shared = { sharedId: 'shared', language };
const question = { questionId: 'question' };
const neighbour = { uid: 'neighbour' };
const page = { language, after: CURSOR };
const forumPage = { after: { ranks: [0], time: 0, id: 'last', otherLanguages: false } };

export const memberRoutes = ({ postId, code, version }) => ({
  'signIn.sendCode': ['anyone', { phone: PHONE, language }],
  'signIn.verifyCode': [
    'anyone',
    { phone: '9811100002', code: '123456', signOutOthers: true, repeatSecret: crypto.randomUUID() },
    'sign-in/code-expired',
  ],
  'profile.mine': ['signedIn'],
  'account.notices': ['signedIn', { after: { id: 'last', createdAt: 1e13 } }],
  'account.countNotices': ['signedIn', { since: 0 }],
  'account.delete': ['evenSuspended'],

  'prices.district': ['signedIn', { districtId }],
  'prices.history': ['signedIn', { districtId, commodityId: 'onion', until: '2025-09-23' }],
  'prices.elsewhere': ['signedIn', { districtId, crop: 'onion' }],
  'prices.alerts': ['signedIn'],
  'news.list': ['signedIn', { ...page, stateId }],
  'news.article': ['signedIn', { newsId: 'news', language }],
  'media.list': ['signedIn', { ...page, kind: 'podcast', spoken: 'en' }],
  'media.item': ['signedIn', { itemId: 'show', language }],
  'media.episodes': ['signedIn', { ...page, showId: 'show' }],
  'catalogue.changes': ['signedIn', { language, pageTags: ['tag'], soldOutTag: 'tag' }],
  'catalogue.product': ['signedIn', { productId: 'UREA', language }],
  'catalogue.recommended': ['member', { stateId, districtId, crops: ['onion'] }],

  'orders.shop': ['anyone', { districtId }],
  'orders.cart': ['signedIn', { language }],
  'orders.list': ['signedIn', page],
  'orders.get': ['signedIn', order, NO_ORDER],
  'orders.reprice': ['signedIn', order, NO_ORDER],
  'orders.place': [
    'member',
    {
      ...order,
      lines: [{ productId: 'UREA', qty: 2 }],
      address: ADDRESS,
      payMethod: 'cod',
      totalPaise: 1200_00,
    },
    DENIED,
  ],
  'orders.complain': [
    'member',
    { ...order, complaintId: randomUUID(), topic: 'late', text: 'Late' },
    NO_ORDER,
  ],
  'orders.pay': ['member', { orderId: 'unpaid', returnUrl: 'haatbaat://orders' }, NO_ORDER],
  'orders.payInCash': ['member', { orderId: 'unpaid' }, NO_ORDER],
  'orders.cancel': ['member', order, NO_ORDER],

  'together.list': ['signedIn', page],
  'together.get': ['signedIn', shared, 'together/not-sent'],
  'together.start': ['member', { ...shared, address: ADDRESS, hours: 3 }, DENIED],
  'together.sentTo': ['member', { ...shared, conversationId: DIRECT_CHAT }, DENIED],
  'together.join': ['member', shared, 'together/not-sent'],
  'together.extend': ['member', { ...shared, hours: 24 }, DENIED],
  'together.place': ['member', { ...shared, version, payMethod: 'cod' }, DENIED],
  'together.tick': ['member', { ...shared, index: 0, tick: 'paid', done: true }, DENIED],
  'together.remove': ['member', { sharedId: 'unwanted', personId: 'friend' }, DENIED],
  'together.cancel': ['member', { sharedId: 'unwanted' }, DENIED],

  'feed.page': ['signedIn', page],
  'feed.ofGroup': ['signedIn', { ...page, groupId: 'general' }],
  'feed.ofMember': ['signedIn', { ...page, authorId: 'owner' }],
  'feed.post': ['signedIn', { postId, language }],
  'feed.rest': ['signedIn', { postId }, GONE],
  'feed.delete': ['member', { postId }, DENIED],

  'forums.groups': ['signedIn', { language }],
  'forums.questions': ['signedIn', { ...forumPage, groupId: 'general', sort: 'votes', language }],
  'forums.mine': ['signedIn', forumPage],
  'forums.thread': ['signedIn', { ...forumPage, ...question, language }],
  'forums.search': ['signedIn', { query: 'onion leaves', language }],
  'forums.similar': ['signedIn', { title: 'Leaves curling', cropTag: 'onion', problem: 'pest', language }],
  'forums.setMembership': ['member', { groupId: 'general', joined: true }],
  'forums.vote': ['member', { targetType: 'answer', targetId: 'experts-answer', value: 1 }],
  'forums.ask': [
    'member',
    { id: 'question', title: 'Why is it yellow?', body: '', groupId: 'general', voiceSec: 0, language },
    DENIED,
  ],
  'forums.answer': [
    'member',
    { id: 'answer', questionId: 'friends-question', body: 'Water it', seenUntil: 5, language },
    DENIED,
  ],
  'forums.accept': ['member', { ...question, answerId: 'experts-answer' }, DENIED],
  'forums.queue': ['expert', { ...forumPage, queue: 'general' }],
  'forums.skip': ['expert', question],
  'forums.closeFollowUp': ['expert', { ...question, seenUntil: 5 }],
  'forums.deleteAnswer': ['member', { answerId: 'answer' }, DENIED],
  'forums.deleteQuestion': ['member', question, DENIED],

  'calls.start': [
    'member',
    { callId: randomUUID(), peerId: 'friend', video: false, publicKey },
    'call/not-friends',
  ],
  'calls.answer': ['member', call, GONE],
  'calls.renew': ['member', call, GONE],
  'calls.decline': ['evenSuspended', call, GONE],
  'calls.end': ['evenSuspended', { ...call, talkedSec: 5 }, GONE],
  'calls.history': ['signedIn', { peerId: 'friend' }],

  'chat.people': ['signedIn', { uids: ['owner'] }],
  'chat.messages': [
    'signedIn',
    { conversationId: DIRECT_CHAT, kid, from: 0, before: { id: 'last', sentAt: 5 } },
    DENIED,
  ],
  'chat.sendState': ['member', group, NOT_IN_GROUP],
  'chat.askForKey': ['signedIn', { ...group, keyId: GROUP_KEY_ID, publicKey }, NOT_IN_GROUP],
  'chat.createGroup': ['member', { ...group, name: 'Growers', memberIds: [] }, NOT_IN_GROUP],
  'chat.editGroup': ['member', { ...group, name: 'Growers', photoUrl: null }, NOT_IN_GROUP],
  'chat.members': ['signedIn', { ...group, after: { id: 'last', role: 'admin', joinedAt: 0 } }, NOT_IN_GROUP],
  'chat.addMembers': ['member', { ...group, memberIds: ['friend'] }, NOT_IN_GROUP],
  'chat.readInvite': ['signedIn', { code }],
  'chat.join': ['member', { code }],
  'chat.invite': ['member', { ...group, active: false }, NOT_IN_GROUP],
  'chat.setRole': ['member', { ...group, memberId: 'friend', role: 'admin' }, NOT_IN_GROUP],
  'chat.removeMember': ['member', { ...group, memberId: 'friend' }, NOT_IN_GROUP],
  'chat.leave': ['evenSuspended', group],

  'friends.list': ['signedIn', { after: '1a', text: 'asha' }],
  'friends.changes': ['signedIn', { since: 5, total: 1 }],
  'friends.member': ['signedIn', { uid: 'owner' }],
  'friends.find': ['member', { phone: ADDRESS.mobile }],
  'friends.request': ['member', neighbour],
  'friends.accept': ['member', neighbour],
  'friends.remove': ['member', neighbour],
  'friends.block': ['member', neighbour],
  'friends.unblock': ['member', neighbour],
  'friends.report': ['member', { kind: 'question', targetId: 'friends-question', reason: 'spam' }],
});
