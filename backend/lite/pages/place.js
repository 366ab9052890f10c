// Choosing a language, a state and a district.
import { LANGUAGES } from '@haatbaat/domain/languages.js';
import { districtName, districtsOf, findState, stateName, STATES } from '@haatbaat/domain/places/index.js';
import { lookup, menu } from '../blocks.js';
import { goTo, HOME, linkTo } from '../links.js';
import { pageOf } from '../paging.js';

// Where each language is most spoken, so that most visitors find their state on the first keys.
const LIKELY_STATES = {
  hi: ['9', '23', '8', '10', '6', '22', '20', '27'],
  gu: ['24'],
  pa: ['3', '6'],
  ta: ['33', '34'],
  te: ['28', '36'],
  kn: ['29'],
};

/** The forms that send a member here for a district. Anybody else is choosing the phone's own. */
const askerOf = ({ to }) => (['profile', 'checkout'].includes(to) ? to : undefined);

const named = (t, places, nameOf) =>
  places
    .map(({ id }) => ({ id, name: nameOf(t, id) }))
    .sort((a, b) => a.name.localeCompare(b.name, t.language));

export const language = {
  access: 'public',
  isFirstStep: true,
  show({ t, district: chosen }) {
    const entryOf = ({ code, name }) => ({
      label: name,
      language: code,
      href: linkTo(chosen ? HOME : 'state', { l: code, d: chosen?.id }),
    });
    return {
      title: t('common.appName'),
      subtitle: t('signIn.chooseLanguage'),
      blocks: [menu(LANGUAGES.map(entryOf))],
    };
  },
};

export const state = {
  access: 'public',
  isFirstStep: true,
  show({ t, query }) {
    const likely = LIKELY_STATES[t.language] ?? [];
    const rank = ({ id }) => (likely.includes(id) ? likely.indexOf(id) : likely.length);
    const { shown, next } = pageOf(
      named(t, STATES, stateName).sort((a, b) => rank(a) - rank(b)),
      query,
    );
    const carried = { l: t.language, to: askerOf(query) };
    return {
      title: t('lite.chooseState'),
      blocks: [
        menu(shown.map(({ id, name }) => ({ label: name, href: linkTo('district', { ...carried, s: id }) }))),
      ],
      more: next && linkTo('state', { ...carried, p: next }),
    };
  },
};

export const district = {
  access: 'public',
  isFirstStep: true,
  show({ t, query }) {
    const carried = { l: t.language, to: askerOf(query) };
    if (!findState(query.s)) return goTo('state', carried);
    const options = [{ id: '', name: t('common.choose') }, ...named(t, districtsOf(query.s), districtName)];
    const field = { name: 'd', label: t('lite.chooseDistrict'), options };
    return {
      title: stateName(t, query.s),
      blocks: [lookup(carried.to ?? HOME, t('signIn.verify'), [field], { l: t.language })],
      back: linkTo('state', carried),
    };
  },
};

/** The link under a form that names its district and lets the member choose another. */
export const changeDistrict = ({ t }, districtId, to) => ({
  label: t('lite.changeDistrict'),
  details: [districtName(t, districtId)],
  href: linkTo('state', { l: t.language, to }),
});
