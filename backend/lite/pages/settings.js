import { findLanguage } from '@haatbaat/domain/languages.js';
import { districtName, findDistrict } from '@haatbaat/domain/places/index.js';
import { profileSchema } from '@haatbaat/domain/profile/schema.js';
import { admit } from '../../middleware/access.js';
import { saveProfile } from '../../services/lite/ownDocuments.js';
import { endSession } from '../../services/lite/sessions.js';
import { form, menu, paragraph, redForm, shortcut, textField } from '../blocks.js';
import { readForm } from '../failures.js';
import { goTo, HOME, linkTo, publicLink } from '../links.js';
import { pageOfText } from '../paging.js';
import { changeDistrict } from './place.js';
import { nextOf } from './signIn.js';

const NOTICES = [
  'privacy.kept',
  'privacy.seen',
  'privacy.chats',
  'terms.buying',
  'terms.advice',
  'terms.conduct',
];

export const settings = {
  access: 'anyone',
  show(visit) {
    const { t, uid, district } = visit;
    const entries = [
      {
        label: t('account.language'),
        details: [findLanguage(t.language).name],
        href: publicLink(visit, 'language'),
      },
      changeDistrict(visit, district.id),
      {
        label: t('account.help.title'),
        details: [`${t('account.privacy.title')} · ${t('account.terms.title')}`],
        href: publicLink(visit, 'help'),
      },
      uid && { label: t('profile.editTitle'), details: [visit.profile?.name], href: 'profile' },
      uid && { label: t('common.signOut'), href: 'sign-out' },
      uid && { label: t('account.otherPhones.title'), href: 'other-phones' },
      uid && { label: t('account.deletion.title'), href: 'delete-account' },
    ];
    return { title: t('account.settings'), blocks: [menu(entries)] };
  },
};

export const help = {
  access: 'public',
  async show(visit) {
    const { t, query, district } = visit;
    const { grievance } = await visit.call('orders.shop', { districtId: district.id });
    const contact = grievance
      ? [grievance.name, grievance.phone, grievance.email].join('\n').trim()
      : t('account.help.noContact');
    const notices = NOTICES.map((key) => `${t(`account.${key}.title`)}:\n${t(`account.${key}.body`)}`);
    const { text, next } = pageOfText([`${t('account.help.grievance')}:\n${contact}`, ...notices], query);
    return {
      title: t('account.help.title'),
      blocks: [paragraph(text)],
      more: next && publicLink(visit, 'help', { p: next }),
      back: 'settings',
    };
  },
};

/** The one just chosen, or else the profile's, or else the phone's. */
const homeDistrict = ({ query, profile: saved, district }) =>
  findDistrict(query.d ?? saved?.districtId) ?? district;

export const profile = {
  access: 'signedIn',
  show(visit) {
    const { t, profile: saved } = visit;
    const { id } = homeDistrict(visit);
    const field = (name, label) => ({ ...textField(profileSchema, name, t(label)), value: saved?.[name] });
    const fields = [field('name', 'profile.name'), field('village', 'common.village')];
    return {
      title: t(saved ? 'profile.editTitle' : 'profile.setupTitle'),
      subtitle: districtName(t, id),
      blocks: [
        form(
          linkTo('profile', { d: id, next: nextOf(visit) }),
          t(saved ? 'common.save' : 'profile.start'),
          fields,
        ),
        shortcut(changeDistrict(visit, id, 'profile')),
      ],
    };
  },
  async submit(visit) {
    const { context, uid, language, typed } = visit;
    const { id: districtId, stateId } = homeDistrict(visit);
    await admit(context, uid, 'member');
    const details = readForm(profileSchema, { ...typed, stateId, districtId, crops: visit.profile?.crops });
    await saveProfile(context, uid, { ...details, language });
    visit.keep({ districtId });
    return goTo(nextOf(visit) ?? HOME);
  },
};

async function leave(visit, nextPage = HOME) {
  await endSession(visit.context, visit.uid);
  visit.keep({ uid: '', secret: '' });
  return goTo(nextPage);
}

export const signOut = {
  access: 'signedIn',
  show: ({ t }) => ({
    title: t('account.signOutTitle'),
    blocks: [paragraph(t('lite.signOutHint')), form('sign-out', t('common.signOut'))],
    back: 'settings',
  }),
  submit: leave,
};

export const deleteAccount = {
  access: 'signedIn',
  show: ({ t }) => ({
    title: t('account.deletion.sure'),
    blocks: [
      paragraph(t('account.deletion.final'), 'warn'),
      menu([{ label: t('common.notNow'), href: 'settings' }]),
      ...['removed', 'nameless', 'records'].map((key) => paragraph(t(`account.deletion.${key}`))),
      redForm('delete-account', t('account.deletion.confirm')),
    ],
  }),
  async submit(visit) {
    await visit.call('account.delete');
    return leave(visit, 'deleted');
  },
};

export const deleted = {
  access: 'anyone',
  show: ({ t, uid }) =>
    uid
      ? goTo(HOME)
      : { title: t('common.appName'), blocks: [paragraph(t('account.deletion.done'), 'good')] },
};
