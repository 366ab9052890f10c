// These are transactions, so that two operators who remove each other at once cannot both succeed.
import { AppError } from '@haatbaat/domain/errors.js';
import { notifyMember } from '../notices/notify.js';
import { addAccount, findUidByPhone } from '../signIn/signIn.js';
import { audited } from './audit.js';

const APPOINTED = { kind: 'answers', text: 'forums.notices.appointed', link: '/queue' };

function changeAccount({ db }, uid, change) {
  return db.runTransaction(async (transaction) => {
    const [account, profile] = await transaction.getAll(db.doc(`accounts/${uid}`), db.doc(`profiles/${uid}`));
    if (!account.exists) throw new AppError('item/gone');
    return change(transaction, account, profile);
  });
}

export async function setRole(context, { uid, role, expertTags = [], expertLanguages = [] }) {
  const operators = context.db.collection('accounts').where('role', '==', 'operator').limit(2);
  const expert = role === 'expert';
  const roleBefore = await changeAccount(context, uid, async (transaction, account, profile) => {
    if (role !== 'member' && account.get('suspended')) throw new AppError('people/suspended');
    if (expert && !profile.exists) throw new AppError('people/no-profile');
    const stepsDown = account.get('role') === 'operator' && role !== 'operator';
    if (stepsDown && (await transaction.get(operators)).size < 2) throw new AppError('people/last-operator');

    transaction.update(account.ref, {
      role,
      expertTags: expert ? expertTags : [],
      expertLanguages: expert ? expertLanguages : [],
    });
    if (profile.exists) transaction.update(profile.ref, { expert });
    return account.get('role');
  });
  if (expert && roleBefore !== role)
    await notifyMember(context, uid, { ...APPOINTED, id: `expert-${context.now()}` });
}

/** An operator must lose the role first, so there is always one who can sign in. */
export const setSuspended = (context, uid, suspended) =>
  changeAccount(context, uid, (transaction, account) => {
    if (suspended && account.get('role') === 'operator') throw new AppError('people/is-operator');
    transaction.update(account.ref, { suspended });
  });

/** For the script, whose user holds the project's credentials. A number with no account gets one. */
export async function appointFirstOperator(context, phone) {
  const known = await findUidByPhone(context, phone);
  const uid = known ?? context.db.collection('accounts').doc().id;
  const role = 'operator';
  await audited(
    context,
    () => ({ action: 'setRole', memberId: uid, note: role }),
    () =>
      known
        ? setRole(context, { uid, role })
        : addAccount(context, context.db.batch(), { uid, phone, role }).commit(),
  );
  return uid;
}
