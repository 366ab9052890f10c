function storedCall(callId) {
  return get(/databases/$(database)/documents/calls/$(callId)).data;
}

// The server writes a call. Its two members listen to it.
match /calls/{callId} {
  allow read: if signedIn() && request.auth.uid in resource.data.memberIds;

  // Each side numbers its own sealed signals, at most a thousand, while the call is open.
  match /signals/{signalId} {
    allow read: if signedIn() && request.auth.uid in storedCall(callId).memberIds;
    allow create: if mayWriteAs(incoming().from)
      && request.auth.uid in storedCall(callId).memberIds
      && storedCall(callId).state in ['ringing', 'connected']
      && signalId.matches(request.auth.uid + '_[0-9]{1,3}')
      && touchesOnly(['from', 'cipherText', 'deleteAt'])
      && isText(incoming().cipherText, 1, 60000)
      && incoming().deleteAt == timestamp.value(storedCall(callId).startedAt) + duration.value(1, 'd');
  }
}
