// The shared order is the server's. Each person who joined it writes their own lines, until it closes.
match /sharedOrders/{sharedId}/shares/{uid} {
  allow get: if isUser(uid);
  allow create, update: if mayWriteAs(uid)
    && takesSharesFrom(get(/databases/$(database)/documents/sharedOrders/$(sharedId)).data, uid)
    && touchesOnly(['quantities', 'updatedAt'])
    && isQuantities(incoming().quantities)
    && incoming().updatedAt == request.time;
}

function takesSharesFrom(shared, uid) {
  return shared.status == 'open' && request.time.toMillis() < shared.closesAt && uid in shared.peopleIds;
}
