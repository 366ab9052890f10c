function signedIn() {
  return request.auth != null;
}

function isUser(uid) {
  return signedIn() && request.auth.uid == uid;
}

// Costs one lookup, however often a request asks.
function ownAccount() {
  return get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data;
}

// The account still exists and is not suspended, and no other phone has signed this one out.
function mayWrite() {
  let account = ownAccount();
  return account.suspended == false && request.auth.token.auth_time >= account.get('signInsFromSec', 0);
}

// The rate limits that backend/services/limits/floods.js counts.
function isUnpaused(kind) {
  return request.time.toMillis() >= ownAccount().get(['pausedUntil', kind], 0);
}

function mayWriteAs(uid) {
  return isUser(uid) && mayWrite();
}

function incoming() {
  return request.resource.data;
}

// For a create or an update: no field outside this list is set, changed or removed.
function touchesOnly(fields) {
  return incoming().diff(resource == null ? {} : resource.data).affectedKeys().hasOnly(fields);
}

// size() counts UTF-16 units, as the maximum of text() in domain/fields.js does.
function isText(value, min, max) {
  return value is string && value.size() >= min && value.size() <= max;
}

function isUrl(value) {
  return isText(value, 1, 1000);
}

// A list of short ids, such as crops.
function isIdList(value, max) {
  return value is list && value.size() <= max
    && (value.size() == 0
      || (value.join(',').matches('[\\w-]{1,40}(,[\\w-]{1,40})*') && value.join(',').split(',') == value));
}
