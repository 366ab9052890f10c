import { isDirect, peerOf } from '@haatbaat/domain/chat/ids.js';
import { MAX_TEXT_LENGTH } from '@haatbaat/domain/chat/limits.js';
import { formatMoment } from '@haatbaat/domain/dates.js';
import { documentId, parse } from '@haatbaat/domain/fields.js';
import { requireInChat } from '../../services/chat/documents.js';
import { countFriendRequests } from '../../services/friends/sides.js';
import { countUnread, MAX_UNREAD_COUNTED, nameOfChat, recentChats } from '../../services/lite/chatList.js';
import { menu, paragraph, redForm, shortcut } from '../blocks.js';
import { goTo, linkTo } from '../links.js';
import { MENU_SIZE, pageNumber, pageOf } from '../paging.js';

const LIST_TEXTS = { unreachable: 'errors.network/unreachable' };
const CONVERSATION_TEXTS = {
  ...LIST_TEXTS,
  send: 'common.send',
  sending: 'common.sending',
  notSent: 'common.notSent',
  noKey: 'lite.friendHasNoKey',
  needsApp: 'lite.needsApp',
  noMessages: 'chat.noMessages',
  forwarded: 'chat.forwarded',
  otherDevice: 'chat.otherDevice',
  waiting: 'chat.status.waiting',
  deleted: 'chat.status.deleted',
  broken: 'chat.status.broken',
};

/** Starts the chat script, or says why it cannot run. On the list it only publishes this phone's key. */
function scripted({ t, uid, profile }, address, textKeys, conversationId) {
  const texts = Object.fromEntries(Object.entries(textKeys).map(([name, key]) => [name, t(key)]));
  const setup = { uid, publishedKey: profile.litePublicKey, conversationId, texts };
  return { view: 'chat', address, setup, maxLength: MAX_TEXT_LENGTH };
}

const titleOf = async ({ t, context, uid }, conversation) =>
  (await nameOfChat(context, uid, conversation)) ?? t('common.formerMember');

export const unreadBadge = (count) => (count > MAX_UNREAD_COUNTED ? `${MAX_UNREAD_COUNTED}+` : count);

async function entryOf(visit, conversation) {
  const { t, context, uid } = visit;
  const [label, unread] = await Promise.all([
    titleOf(visit, conversation),
    countUnread(context, uid, conversation),
  ]);
  return {
    label,
    badge: unreadBadge(unread),
    details: [formatMoment(t, conversation.activeAt, context.now())],
    href: linkTo('chat', { id: conversation.id }),
  };
}

export const chats = {
  access: 'member',
  async show(visit) {
    const { t, context, uid, query } = visit;
    const [recent, requests] = await Promise.all([
      recentChats(context, uid, (pageNumber(query) + 1) * MENU_SIZE + 1),
      countFriendRequests(context, uid),
    ]);
    const { shown, next } = pageOf(recent, query);
    const entries = await Promise.all(shown.map((conversation) => entryOf(visit, conversation)));
    return {
      title: t('common.tabs.chats'),
      blocks: [
        scripted(visit, 'chats', LIST_TEXTS),
        entries.length > 0 ? menu(entries) : paragraph(t('chat.none')),
      ],
      more: next && linkTo('chats', { p: next }),
      last: shortcut({
        label: t('chat.newChat'),
        badge: requests,
        details: [requests > 0 && t('friends.sections.received')],
        href: 'friends',
      }),
    };
  },
};

export const chat = {
  access: 'member',
  async show(visit) {
    const { t, context, uid, query } = visit;
    const id = parse(documentId(), query.id);
    await requireInChat(context, uid, id);
    return {
      title: await titleOf(visit, { id }),
      blocks: [scripted(visit, linkTo('chat', { id }), CONVERSATION_TEXTS, id)],
      last: shortcut(
        isDirect(id)
          ? { label: t('chat.viewProfile'), href: linkTo('person', { id: peerOf(id, uid) }) }
          : { label: t('chat.leave'), href: linkTo('leave', { id }) },
      ),
      back: 'chats',
    };
  },
};

export const leave = {
  access: 'member',
  show: ({ t, query: { id } }) => ({
    title: t('chat.leave'),
    blocks: [paragraph(t('lite.leaveHint')), redForm(linkTo('leave', { id }), t('chat.leave'))],
    back: linkTo('chat', { id }),
  }),
  async submit({ call, query }) {
    await call('chat.leave', { conversationId: query.id });
    return goTo('chats');
  },
};
