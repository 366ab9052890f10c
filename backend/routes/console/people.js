import { pageSchema, searchText } from '@haatbaat/domain/console/lists.js';
import { PEOPLE_VIEWS, roleSchema } from '@haatbaat/domain/console/people.js';
import { choice, documentId, phone } from '@haatbaat/domain/fields.js';
import { object } from 'yup';
import { searchAudit } from '../../services/console/audit.js';
import { listPeople, readNames } from '../../services/console/people.js';
import { setRole, setSuspended } from '../../services/console/roles.js';
import { readToday } from '../../services/console/today.js';
import { action, lookup } from './kinds.js';

const suspension = (suspended) =>
  action(
    object({ uid: documentId() }),
    (context, { uid }) => setSuspended(context, uid, suspended),
    ({ uid }) => ({ memberId: uid }),
  );

export default {
  me: lookup(object(), async (context, _, { uid }) => ({ name: (await readNames(context, [uid]))[uid] })),
  today: lookup(object(), readToday),
  audit: lookup(pageSchema({ search: searchText(), action: searchText() }), searchAudit),
  people: lookup(pageSchema({ view: choice(PEOPLE_VIEWS), phone: phone().optional() }), listPeople),
  setRole: action(roleSchema, setRole, ({ uid, role }) => ({ memberId: uid, note: role })),
  suspend: suspension(true),
  reinstate: suspension(false),
};
