import { randomUUID } from 'node:crypto';
import { makeFriends } from './friends.js';
import { addMember } from './members.js';

/** Friends who can ring each other through the routes of a `testBackend`. */
export function callersOn({ context, call }) {
  async function addCaller() {
    const { uid } = await addMember(context);
    await context.db.doc(`profiles/${uid}`).update({ publicKey: `key-${uid}` });
    return uid;
  }
  return {
    /** The first is a friend of each of the others. */
    async friends(count) {
      const [first, ...others] = await Promise.all(Array.from({ length: count }, addCaller));
      await makeFriends(context, first, ...others);
      return [first, ...others];
    },
    ring: (uid, peerId, input) =>
      call(uid, 'calls.start', {
        callId: randomUUID(),
        peerId,
        video: false,
        publicKey: `key-${uid}`,
        ...input,
      }),
  };
}
