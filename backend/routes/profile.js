import { readOwnMember } from '../services/profile/members.js';

export default {
  mine: { access: 'signedIn', run: (context, { uid }) => readOwnMember(context, uid) },
};
