import { groupId, groupSchema, kid, memberId, memberIds } from '@haatbaat/domain/chat/schemas.js';
import { PEOPLE_PER_REQUEST } from '@haatbaat/domain/chat/limits.js';
import { choice, documentId, moment } from '@haatbaat/domain/fields.js';
import { DAY, HOUR } from '@haatbaat/domain/time.js';
import { boolean, number, object, string } from 'yup';
import { leaveGroup, removeMember, setRole } from '../services/chat/departures.js';
import { createGroup, editGroup } from '../services/chat/groups.js';
import { joinByInvite, readInvite, setInvite } from '../services/chat/invites.js';
import { addMembers, listMembers } from '../services/chat/members.js';
import { readMessages } from '../services/chat/messages.js';
import { askForKey, readSendState } from '../services/chat/needs.js';
import { readPeople } from '../services/chat/people.js';
import { route } from './route.js';

const group = object({ conversationId: groupId() });
const invite = object({ code: documentId() });
const role = () => choice(['admin', 'member']);
const lastListed = object({ id: memberId(), role: role(), joinedAt: number().required().min(0).max(1e14) });
const stretch = object({
  conversationId: documentId(),
  kid: kid(),
  from: moment(),
  before: object({ id: documentId(), sentAt: moment() }).default(undefined),
  countsRest: boolean(),
});

export default {
  people: {
    access: 'signedIn',
    input: object({ uids: memberIds().max(PEOPLE_PER_REQUEST) }),
    run: (context, _, { uids }) => readPeople(context, uids),
  },
  messages: route('signedIn', stretch, readMessages),
  sendState: route('member', group, readSendState),
  askForKey: route(
    'signedIn',
    group.shape({ keyId: documentId(), publicKey: string().required() }),
    askForKey,
  ),

  createGroup: route('member', groupSchema.shape({ memberIds: memberIds() }), createGroup, {
    max: 50,
    per: DAY,
  }),
  editGroup: route('member', groupSchema, editGroup, { max: 60, per: HOUR }),
  members: route('signedIn', group.shape({ after: lastListed.default(undefined) }), listMembers),
  addMembers: route('member', group.shape({ memberIds: memberIds() }), addMembers, { max: 200, per: HOUR }),
  removeMember: route('member', group.shape({ memberId: memberId() }), removeMember),
  setRole: route('member', group.shape({ memberId: memberId(), role: role() }), setRole),
  leave: route('evenSuspended', group, leaveGroup),

  invite: route('member', group.shape({ active: boolean() }), setInvite),
  readInvite: route('signedIn', invite, readInvite),
  join: route('member', invite, joinByInvite, { max: 60, per: DAY }),
};
