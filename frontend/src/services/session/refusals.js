import { checkUnpaused } from '@haatbaat/domain/floods.js';
import { MINUTE } from '@haatbaat/domain/time.js';
import { ownMember } from '../profile/member.js';

/**
 * The rules give no reason for a refusal. This throws the two after which a write must wait and not
 * fail: another phone has signed this one out, or the member is paused for sending too much.
 */
export async function checkNotHeldUp(session) {
  const { account } = await session.call(ownMember.route);
  // The extra minute covers a pause that ended since the refusal, and the phone's idea of the server's time.
  checkUnpaused(account, session.now() - MINUTE);
}
