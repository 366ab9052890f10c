// friendships/{userId}_{friendId} is one member's side. Only the server reads and writes it.
function sideIs(userId, friendId, status) {
  let side = /databases/$(database)/documents/friendships/$(userId + '_' + friendId);
  return exists(side) && get(side).data.status == status;
}

// A block by either of them ends a friendship, so this one lookup covers blocks too.
function areFriends(a, b) {
  return sideIs(a, b, 'accepted');
}

function hasBlocked(blockerId, otherId) {
  return sideIs(blockerId, otherId, 'blocked');
}
