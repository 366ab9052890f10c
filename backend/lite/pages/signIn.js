// Many keypad phones close the browser to show an SMS, so the cookie remembers which number awaits its code.
import { formatPhone } from '@haatbaat/domain/phone.js';
import { CODE_LENGTH, CODE_LIFETIME, codeSchema, phoneSchema } from '@haatbaat/domain/signIn/rules.js';
import { startSession } from '../../services/lite/sessions.js';
import { readOwnMember } from '../../services/profile/members.js';
import { proveNumber } from '../../services/signIn/signIn.js';
import { form, menu, paragraph, phoneField } from '../blocks.js';
import { readForm } from '../failures.js';
import { goTo, HOME, linkTo } from '../links.js';

const DESTINATIONS = ['chats', 'market', 'cart', 'orders', 'friends'];

/** The page that the visitor was on the way to. */
export const nextOf = ({ query }) => DESTINATIONS.find((name) => name === query.next);

const awaitedPhone = ({ context, cookie }) =>
  context.now() - cookie.codeSentAt < CODE_LIFETIME ? cookie.phone : '';

export const codeField = (t, phone) => ({
  name: 'code',
  label: t('signIn.code'),
  hint: t('signIn.codeHint', { phone: formatPhone(phone) }),
  numeric: true,
  maxLength: CODE_LENGTH,
});

export const signIn = {
  access: 'anyone',
  show(visit) {
    const { t, uid, cookie, query } = visit;
    const next = nextOf(visit);
    if (uid) return goTo(next ?? HOME);
    if (awaitedPhone(visit) && !query.again) return goTo('code', { next });
    const field = {
      ...phoneField('phone', t('common.mobile')),
      value: awaitedPhone(visit),
      hint: t('signIn.phoneHint'),
    };
    return {
      title: t('signIn.title'),
      blocks: [
        cookie.uid && paragraph(t('lite.sessionEnded'), 'warn'),
        form(linkTo('sign-in', { next, again: 1 }), t('signIn.sendCode'), [field]),
      ],
    };
  },
  async submit(visit) {
    const { phone } = readForm(phoneSchema, visit.typed);
    const { membersOnly } = await visit.call('signIn.sendCode', { phone });
    visit.keep({ phone, codeSentAt: visit.context.now() });
    return goTo('code', { next: nextOf(visit), membersOnly });
  },
};

export const code = {
  access: 'anyone',
  show(visit) {
    const { t, uid, cookie, query } = visit;
    const next = nextOf(visit);
    if (uid || !cookie.phone) return goTo('sign-in', { next });
    return {
      title: t('signIn.codeTitle'),
      blocks: [
        query.membersOnly && paragraph(t('signIn.membersOnly'), 'warn'),
        form(linkTo('code', { next }), t('signIn.verify'), [codeField(t, cookie.phone)]),
        menu([{ label: t('signIn.resend'), href: linkTo('sign-in', { next, again: 1 }) }]),
      ],
    };
  },
  async submit(visit) {
    const { context, cookie, typed } = visit;
    const uid = await proveNumber(context, readForm(codeSchema, { phone: cookie.phone, code: typed.code }));
    visit.keep({ uid, secret: await startSession(context, uid), phone: '', codeSentAt: '' });
    const next = nextOf(visit);
    return (await readOwnMember(context, uid)).profile ? goTo(next ?? HOME) : goTo('profile', { next });
  },
};
