import { checkSignInStands } from '../middleware/access.js';
import { readOwnMember } from '../services/profile/members.js';

export default {
  mine: {
    access: 'signedIn',
    async run(context, caller) {
      const member = await readOwnMember(context, caller.uid);
      // Every launch asks for this, so a phone that was signed out from another learns it here.
      checkSignInStands(member.account, caller);
      return member;
    },
  },
};
