import { digest, encodeBinding } from './box.js';
import { publicKeysOf } from './device.js';

const GROUPS_EACH = 6;
const GROUP_BYTES = 5;

function groupsOf(member) {
  const hash = digest(encodeBinding(['safety-number', member.uid].concat(publicKeysOf(member))));
  return Array.from({ length: GROUPS_EACH }, (_, group) => {
    const bytes = hash.subarray(group * GROUP_BYTES, (group + 1) * GROUP_BYTES);
    const value = bytes.reduce((total, byte) => total * 256 + byte, 0);
    return String(100000 + (value % 100000)).slice(1);
  });
}

/**
 * Twelve groups of five digits that two people see alike only if they hold the same keys for each
 * other. A member is `{ uid, publicKey?, litePublicKey? }`.
 */
export function safetyNumber(member, other) {
  const inOrder = member.uid < other.uid ? [member, other] : [other, member];
  return groupsOf(inOrder[0]).concat(groupsOf(inOrder[1]));
}
