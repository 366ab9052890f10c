// Each of two members has their own side of a friendship: `sent`, `received`, `accepted`, `blocked`,
// or null for none. A member sees only their own side, so a block can stay a secret.

export const MAX_FRIENDS = 5000;

const FRIENDS = ['accepted', 'accepted'];

const STEPS = {
  request(mine, theirs) {
    if (mine === 'blocked' || mine === 'accepted') return [mine, theirs];
    if (theirs === 'sent') return FRIENDS;
    return ['sent', theirs === 'blocked' ? theirs : 'received'];
  },
  accept: (mine, theirs) => (mine === 'received' ? FRIENDS : [mine, theirs]),
  // Also declines a request, or takes one back.
  remove: (mine, theirs) =>
    mine === 'blocked' ? [mine, theirs] : [null, theirs === 'blocked' ? theirs : null],
  // To the other it looks like a removal, or like a request that still waits.
  block: (_, theirs) => ['blocked', theirs === 'sent' || theirs === 'blocked' ? theirs : null],
  unblock: (mine, theirs) => [mine === 'blocked' ? null : mine, theirs],
};

export const FRIEND_STEPS = Object.keys(STEPS);

/** Both sides, as `[mine, theirs]`, after I take `step`. Taking it twice changes nothing more. */
export const sidesAfter = (step, [mine, theirs]) => STEPS[step](mine, theirs);
