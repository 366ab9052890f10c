// The rate limit on posting. Whatever a member posts is written in one batch with a turn that
// names it, so one turn cannot pay for two documents. Costs one lookup.
function tookPostingTurn() {
  let turn = getAfter(/databases/$(database)/documents/postingTurns/$(request.auth.uid)).data;
  return turn.takenAt == request.time && turn.item == request.path;
}

// The figures are POSTING_LIMIT in domain/posting.js.
match /postingTurns/{uid} {
  function stored(field, otherwise) {
    return resource == null ? otherwise : resource.data.get(field, otherwise);
  }

  function countsOn() {
    return touchesOnly(['used', 'item', 'takenAt'])
      && incoming().used == stored('used', 0) + 1 && incoming().used <= 200;
  }

  function startsAgain() {
    return touchesOnly(['used', 'item', 'takenAt', 'startedAt'])
      && incoming().used == 1 && incoming().startedAt == request.time
      && request.time >= stored('startedAt', timestamp.value(0)) + duration.value(1, 'h');
  }

  allow get: if isUser(uid);
  allow create, update: if mayWriteAs(uid)
    && incoming().item is path && incoming().takenAt == request.time
    && (countsOn() || startsAgain());
}
