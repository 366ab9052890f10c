import { directId } from '@haatbaat/domain/chat/ids.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { choice, parse } from '@haatbaat/domain/fields.js';
import { FRIEND_STEPS } from '@haatbaat/domain/friends/friendship.js';
import { placeOf } from '@haatbaat/domain/friends/place.js';
import { findFriendSchema, peoplePageSchema } from '@haatbaat/domain/friends/schema.js';
import { pageOfPeople } from '../../services/friends/list.js';
import { emptyState, form, menu, paragraph, phoneField, redForm, shortcut } from '../blocks.js';
import { readForm } from '../failures.js';
import { goTo, linkTo } from '../links.js';
import { MENU_SIZE } from '../paging.js';
import { noMatch, searchBox, searchedFor } from '../search.js';

/** By the member's side of a friendship, the buttons that they get: each a text's name and its route. */
const BUTTONS = {
  none: { request: 'request' },
  received: { accept: 'accept', decline: 'remove' },
  accepted: {},
  sent: { withdraw: 'remove' },
  blocked: { unblock: 'unblock' },
};

const chatWith = (uid, friend) => linkTo('chat', { id: directId(uid, friend.uid) });

export const friends = {
  access: 'member',
  async show(visit) {
    const { t, context, uid, query } = visit;
    const { after, text } = parse(peoplePageSchema, { after: query.after, text: searchedFor(visit) });
    const { people, next } = await pageOfPeople(context, uid, { after, text, size: MENU_SIZE });
    const shown = people.filter(({ name }) => name);
    const nobody = text ? noMatch(t) : emptyState(t('friends.none'), t('friends.noneHint'));
    const entryOf = (one) =>
      one.status === 'accepted'
        ? { label: one.name, details: [placeOf(t, one)], href: chatWith(uid, one) }
        : {
            label: one.name,
            details: [t(`friends.status.${one.status}`)],
            href: linkTo('person', { id: one.uid }),
          };
    return {
      title: t('friends.title'),
      blocks: [
        shortcut({ label: t('friends.add'), href: 'add-friend' }),
        shown.length > 0 ? menu(shown.map(entryOf)) : !next && nobody,
        (next || after || text) && searchBox(visit, 'friends', t('friends.search')),
      ],
      more: next && linkTo('friends', { q: text, after: next }),
    };
  },
};

export const addFriend = {
  access: 'member',
  show: ({ t }) => ({
    title: t('friends.add'),
    blocks: [
      form('add-friend', t('friends.find'), [
        { ...phoneField('phone', t('friends.number')), hint: t('friends.numberHint') },
      ]),
    ],
    back: 'friends',
  }),
  async submit({ call, typed }) {
    const found = await call('friends.find', readForm(findFriendSchema, typed));
    if (!found) throw new AppError('lite/no-such-number');
    return goTo('person', { id: found.uid });
  },
};

async function readPerson({ call, query }) {
  const found = await call('friends.member', { uid: query.id });
  if (!found) throw new AppError('friends/gone');
  return found;
}

async function takeStep({ call, query }, step) {
  await call(`friends.${step}`, { uid: query.id });
  return goTo('person', { id: query.id });
}

export const person = {
  access: 'member',
  async show(visit) {
    const { t, uid } = visit;
    const found = await readPerson(visit);
    const { status, uid: id } = found;
    const button = ([text, step]) =>
      (step === 'remove' ? redForm : form)(linkTo('person', { id }), t(`friends.${text}`), [], { step });
    return {
      title: found.name,
      subtitle: placeOf(t, found),
      blocks: [
        status && paragraph(t(`friends.status.${status}`), status === 'blocked' ? 'warn' : 'good'),
        ...Object.entries(BUTTONS[status ?? 'none']).map(button),
        menu([
          status === 'accepted' && { label: t('friends.message'), href: chatWith(uid, found) },
          status !== 'blocked' && { key: 8, label: t('friends.block'), href: linkTo('block', { id }) },
        ]),
      ],
      back: 'friends',
    };
  },
  submit: (visit) => takeStep(visit, parse(choice(FRIEND_STEPS), visit.typed.step)),
};

export const block = {
  access: 'member',
  async show(visit) {
    const { t } = visit;
    const { name, uid: id } = await readPerson(visit);
    return {
      title: t('friends.blockTitle', { name }),
      blocks: [paragraph(t('friends.blockHint')), redForm(linkTo('block', { id }), t('friends.block'))],
      back: linkTo('person', { id }),
    };
  },
  submit: (visit) => takeStep(visit, 'block'),
};
