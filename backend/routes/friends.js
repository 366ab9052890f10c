import { documentId, moment } from '@haatbaat/domain/fields.js';
import { findFriendSchema, peoplePageSchema } from '@haatbaat/domain/friends/schema.js';
import { reportSchema } from '@haatbaat/domain/reports/schema.js';
import { DAY, HOUR } from '@haatbaat/domain/time.js';
import { number, object } from 'yup';
import { changeFriendship } from '../services/friends/change.js';
import { listChanges, listPeople } from '../services/friends/list.js';
import { findMemberByPhone, readMemberPage } from '../services/friends/members.js';
import { fileReport } from '../services/reports/file.js';
import { route } from './route.js';

const otherMember = object({ uid: documentId() });

const stepRoute = (step, limit) => ({
  access: 'member',
  input: otherMember,
  limit,
  run: (context, caller, { uid }) => changeFriendship(context, caller.uid, uid, step),
});

export default {
  list: route('signedIn', peoplePageSchema, listPeople),
  changes: route(
    'signedIn',
    object({ since: moment(), total: number().required().integer().min(0).max(1e14) }),
    listChanges,
  ),
  member: {
    access: 'signedIn',
    input: otherMember,
    run: (context, caller, { uid }) => readMemberPage(context, caller.uid, uid),
  },
  find: {
    access: 'member',
    input: findFriendSchema,
    // Enough for a village's numbers, and too few to list members by trying numbers in turn.
    limit: { max: 50, per: DAY },
    run: (context, { uid }, input) => findMemberByPhone(context, uid, input.phone),
  },
  request: stepRoute('request', { max: 200, per: DAY }),
  accept: stepRoute('accept'),
  remove: stepRoute('remove'),
  block: stepRoute('block', { max: 200, per: DAY }),
  unblock: stepRoute('unblock'),
  report: {
    access: 'member',
    input: reportSchema,
    limit: { max: 60, per: HOUR },
    run: (context, { uid }, input) => fileReport(context, uid, input),
  },
};
