import { choice } from '@haatbaat/domain/fields.js';
import { membershipSchema } from '@haatbaat/domain/forums/groups.js';
import { LANGUAGE_CODES } from '@haatbaat/domain/languages.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { object } from 'yup';
import { listGroups } from '../services/forums/groups.js';
import { setMembership } from '../services/forums/memberships.js';

export default {
  groups: {
    access: 'signedIn',
    input: object({ language: choice(LANGUAGE_CODES) }),
    run: (context, { uid }, input) => listGroups(context, uid, input),
  },
  setMembership: {
    access: 'member',
    input: membershipSchema,
    limit: { max: 200, per: HOUR },
    run: (context, { uid }, input) => setMembership(context, uid, input),
  },
};
