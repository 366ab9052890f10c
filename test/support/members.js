import { randomInt } from 'node:crypto';
import { HOMES, storeMember } from '../../dev/seed/members.js';

export const unusedPhone = () => String(randomInt(6e9, 9e9));

/** Stores a new member with a profile. `details` can set `uid`, `name`, `language`, `role`, `suspended`… */
export async function addMember(context, details = {}) {
  const member = {
    uid: context.db.collection('accounts').doc().id,
    phone: unusedPhone(),
    name: 'Asha More',
    village: 'Ozar',
    language: 'en',
    ...HOMES.en,
    ...details,
  };
  await storeMember(context, member);
  return member;
}
