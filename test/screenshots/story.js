// What some screens need beyond the sample data: a cart, a delivered order, a shared order and a chat.
import { randomUUID } from 'node:crypto';
import { runRoute } from '@haatbaat/backend/runRoute.js';
import { startShared } from '@haatbaat/backend/services/together/host.js';
import { directId } from '@haatbaat/domain/chat/ids.js';
import { cropForumId } from '@haatbaat/domain/forums/groups.js';
import { inLanguage } from '@haatbaat/domain/languages.js';
import { sendCard, sendText } from '@haatbaat/frontend/src/services/chat/outbox.js';
import { expect } from '@playwright/test';
import { SAMPLE_PRODUCTS } from '../../dev/seed/catalogue.js';
import { SAMPLE_POSTS } from '../../dev/seed/samplePosts.js';
import { button, field, shown } from '../support/app.js';
import { openChatPhone } from '../support/chat.js';
import { addOrder, storeCart } from '../support/orders.js';
import { STUCK_TIME } from './settle.js';

const [NEEM, UREA] = ['NMV-NEEM-1L', 'DHR-UREA-45'].map((id) => ({
  id,
  ...SAMPLE_PRODUCTS.find(({ sku }) => sku === id),
}));

/** A value for every parameter in a screen's path, from the sample data of one language. */
export const sampleParams = (language) => ({
  conversationId: `village-${language}`,
  newsId: 'soil-camp',
  postId: `harvest-${language}`,
  productId: NEEM.id,
  questionId: `sample-${language}-1`,
  queue: 'own',
  section: 'prices',
  showId: `show-${language}`,
  itemId: `drip-${language}`,
  uid: `neighbour-${language}`,
});

/** Lets a sample member sign in as if for the first time: no wait for a code, and no earlier chat key. */
export async function forgetEarlierPhones({ db }, { uid, phone, language }) {
  await db.doc(`signInCodes/${phone}`).delete();
  await db.recursiveDelete(db.collection(`conversations/${directId(uid, `neighbour-${language}`)}/messages`));
}

/** Gives the parameters that lead to what it stored. */
export async function storeFarmersWeek(backend, { uid, language, crops }) {
  const { address } = (await backend.db.doc(`buyers/${uid}`).get()).data();
  const items = [[UREA, 2], [NEEM]];
  const [orderId, sharedId] = [randomUUID(), randomUUID()];

  await addOrder(backend, uid, items, { orderId, address });
  for (const status of ['packed', 'shipped', 'delivered'])
    await runRoute(backend, 'operator', 'console.moveOrders', { orderIds: [orderId], status });
  await storeCart(backend, uid, items);
  await backend.db.doc(`buyers/${uid}`).update({ address });
  await startShared(backend, uid, { sharedId, address, hours: 24 });
  const { code } = await runRoute(backend, uid, 'chat.invite', {
    conversationId: `village-${language}`,
    active: true,
  });
  return { orderId, sharedId, code, groupId: cropForumId(crops[0]) };
}

/** The farmer, whose conversation with the neighbour is open, exchanges a few messages. */
export async function chatWithNeighbour({ backend, page, t, member, params }) {
  const lines = SAMPLE_POSTS[t.language];
  const conversationId = directId(member.uid, params.uid);
  const title = inLanguage(NEEM.name, t.language);
  const neighbour = await openChatPhone(backend, params.uid);
  try {
    await sendText(neighbour.chat, conversationId, lines.harvest);
    await shown(page, lines.harvest).waitFor();
    await field(page, t('chat.types.text')).fill(lines.comment);
    await button(page, t('common.send')).click();
    await expect
      .poll(() => neighbour.texts(conversationId), { timeout: STUCK_TIME })
      .toContain(lines.comment);
    await sendCard(neighbour.chat, conversationId, { ...NEEM, kind: 'product', title });
    await shown(page, title).waitFor();
  } finally {
    await neighbour.close();
  }
}
