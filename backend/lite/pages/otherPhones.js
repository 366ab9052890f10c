import { codeSchema } from '@haatbaat/domain/signIn/rules.js';
import { startSession } from '../../services/lite/sessions.js';
import { proveNumber } from '../../services/signIn/signIn.js';
import { form, paragraph } from '../blocks.js';
import { readForm } from '../failures.js';
import { goTo, linkTo } from '../links.js';
import { codeField } from './signIn.js';

const PAGE = 'other-phones';

const ownPhone = async (visit) => (await visit.call('profile.mine')).account.phone;

async function blocksOf(visit) {
  const { t, query } = visit;
  if (query.step === 'done') return [paragraph(t('account.otherPhones.done'), 'good')];
  if (query.step !== 'code')
    return [paragraph(t('account.otherPhones.hint')), form(PAGE, t('signIn.sendCode'))];
  return [form(linkTo(PAGE, { step: 'code' }), t('signIn.verify'), [codeField(t, await ownPhone(visit))])];
}

export const otherPhones = {
  access: 'signedIn',
  show: async (visit) => ({
    title: visit.t('account.otherPhones.title'),
    blocks: await blocksOf(visit),
    back: 'settings',
  }),
  async submit(visit) {
    const { context, query, typed } = visit;
    const phone = await ownPhone(visit);
    if (query.step !== 'code') {
      await visit.call('signIn.sendCode', { phone });
      return goTo(PAGE, { step: 'code' });
    }
    const uid = await proveNumber(
      context,
      readForm(codeSchema, { phone, code: typed.code, signOutOthers: true }),
    );
    visit.keep({ secret: await startSession(context, uid) });
    return goTo(PAGE, { step: 'done' });
  },
};
