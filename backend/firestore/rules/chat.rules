function isPublicKey(value) {
  return value is string && value.matches('[A-Za-z0-9+/]{86}==');
}

function isKid(value) {
  return value is string && value.matches('[0-9a-f]{32}');
}

function chatProfile(uid) {
  return /databases/$(database)/documents/profiles/$(uid);
}

function inChat(cid, collection, id) {
  return /databases/$(database)/documents/conversations/$(cid)/$(collection)/$(id);
}

function ownChatMembership(cid) {
  return /databases/$(database)/documents/chatMembers/$(cid + '_' + request.auth.uid);
}

// A direct chat's id is its two user ids in order, so being in it costs no lookup.
function isInDirectChat(cid) {
  let pair = cid.split('_');
  return signedIn() && pair.size() == 2 && pair[0] < pair[1] && pair.join('_') == cid && request.auth.uid in pair;
}

function isInChatGroup(cid) {
  return signedIn() && exists(ownChatMembership(cid));
}

function isInChat(cid) {
  return isInDirectChat(cid) || isInChatGroup(cid);
}

function chatEpoch(cid) {
  return get(inChat(cid, 'state', 'epoch')).data.epoch;
}

// As directKeyId in domain/chat/ids.js.
function deviceMarks(uid) {
  let profile = get(chatProfile(uid)).data;
  return profile.get('publicKey', '------')[0:6] + profile.get('litePublicKey', '------')[0:6];
}

function maySendDirect(cid) {
  let me = request.auth.uid;
  let peer = cid.split('_').removeAll([me])[0];
  return areFriends(me, peer) && incoming().keyId == deviceMarks(me) + deviceMarks(peer);
}

function maySendToGroup(cid) {
  return incoming().keyId.split('_')[0] == string(chatEpoch(cid))
    && existsAfter(inChat(cid, 'groupKeys', incoming().keyId));
}

function isSealedMessage(message) {
  return message.keys().hasOnly(['senderId', 'senderKid', 'type', 'keyId', 'cipherText', 'mediaUrl', 'sizeBytes', 'sentAt'])
    && isKid(message.senderKid)
    && isText(message.keyId, 1, 200)
    && isText(message.cipherText, 56, 40000) && message.cipherText.matches('[A-Za-z0-9+/=.:]+')
    && message.sentAt == request.time
    && (message.type in ['voice', 'photo', 'video', 'file']
      ? isUrl(message.mediaUrl) && message.sizeBytes is int && message.sizeBytes >= 0 && message.sizeBytes <= 64 * 1024 * 1024
      : message.type in ['text', 'product', 'post', 'question', 'together'] && !message.keys().hasAny(['mediaUrl', 'sizeBytes']));
}

match /profiles/{uid} {
  allow update: if mayWriteAs(uid)
    && (touchesOnly(['publicKey']) && isPublicKey(incoming().publicKey)
      || touchesOnly(['litePublicKey']) && isPublicKey(incoming().litePublicKey));

  // Nothing leaves the history. A phone that takes chat back only dates its old entry anew.
  match /keys/{kid} {
    allow read: if signedIn();
    allow create, update: if mayWriteAs(uid) && isUnpaused('keys')
      && touchesOnly(resource == null ? ['publicKey', 'slot', 'publishedAt'] : ['publishedAt'])
      && isKid(kid)
      && incoming().publishedAt == request.time
      && incoming().publicKey
        == getAfter(chatProfile(uid)).data[{'app': 'publicKey', 'lite': 'litePublicKey'}[incoming().slot]];
  }
}

match /chatMembers/{membershipId} {
  allow get: if isUser(membershipId.split('_')[1]);
  allow list: if isUser(resource.data.uid);
}

match /chatMutes/{uid} {
  allow get: if isUser(uid);
  allow create, update: if mayWriteAs(uid)
    && touchesOnly(['conversationIds'])
    && incoming().conversationIds.size() <= 1000
    && isText(incoming().conversationIds.join(','), 0, 100000);
}

match /conversations/{cid} {
  allow get: if isInChat(cid);
  allow list: if signedIn() && request.auth.uid in resource.data.memberIds;

  match /messages/{messageId} {
    // A sender whose reply was lost asks whether its message is there, even after it was removed.
    allow get: if signedIn() && (resource == null || resource.data.senderId == request.auth.uid);
    allow read: if isInDirectChat(cid)
      || signedIn() && resource.data.sentAt >= get(ownChatMembership(cid)).data.joinedAt
      || signedIn() && resource.data.deletedAt >= get(ownChatMembership(cid)).data.joinedAt;

    allow create: if mayWriteAs(incoming().senderId) && isUnpaused('messages')
      && messageId.matches('[A-Za-z0-9-]{1,40}')
      && isSealedMessage(incoming())
      && (isInDirectChat(cid) ? maySendDirect(cid) : isInChatGroup(cid) && maySendToGroup(cid));

    // Deleting for everyone leaves a tombstone, so that the id is never used again.
    allow update: if isUser(resource.data.senderId)
      && !('deletedAt' in resource.data)
      && request.time <= resource.data.sentAt + duration.value(1, 'h')
      && touchesOnly(['cipherText', 'mediaUrl', 'sizeBytes', 'deletedAt'])
      && !incoming().keys().hasAny(['cipherText', 'mediaUrl', 'sizeBytes'])
      && incoming().deletedAt == request.time;
  }

  match /groupKeys/{keyId} {
    allow read: if isInChatGroup(cid);
    allow create: if mayWrite() && isUnpaused('keys') && isInChatGroup(cid)
      && touchesOnly(['epoch', 'commitment', 'earlier', 'signature'])
      && incoming().epoch is int && incoming().epoch == chatEpoch(cid)
      && isKid(keyId.split('_')[2])
      && keyId == string(incoming().epoch) + '_' + request.auth.uid + '_' + keyId.split('_')[2]
      && isText(incoming().commitment, 44, 44)
      && isText(incoming().earlier, 1, 4000)
      && isText(incoming().signature, 88, 88);
  }

  match /keyNeeds/{needId} {
    allow read: if isInChatGroup(cid);
  }

  match /grants/{grantId} {
    function isFirstGrant() {
      return incoming().needId == incoming().keyId
        && incoming().keyId.split('_')[1] == request.auth.uid
        && existsAfter(inChat(cid, 'groupKeys', incoming().keyId));
    }

    function answersNeed() {
      let need = get(inChat(cid, 'keyNeeds', incoming().needId)).data;
      return need.keyId == incoming().keyId && !(request.auth.uid in need.passedOver);
    }

    allow read: if isInChatGroup(cid);
    allow create: if mayWriteAs(incoming().granterId) && isInChatGroup(cid)
      && touchesOnly(['needId', 'keyId', 'granterId', 'granterKey', 'to', 'wraps'])
      && grantId == incoming().needId + '_' + request.auth.uid
      && isPublicKey(incoming().granterKey)
      && incoming().to.size() <= 50 && isText(incoming().to.join(''), 0, 50 * 32)
      && incoming().wraps.size() == incoming().to.size() && isText(incoming().wraps.join(''), 0, 50 * 96)
      && (isFirstGrant() || answersNeed());
  }

  match /reads/{uid} {
    function isPastMoment(value) {
      return value is int && value >= 0 && value <= request.time.toMillis();
    }

    allow read: if isInChat(cid);
    allow create, update: if mayWriteAs(uid) && isInChat(cid)
      && touchesOnly(['uid', 'deliveredAt', 'readAt'])
      && incoming().uid == uid
      && isPastMoment(incoming().deliveredAt)
      && isPastMoment(incoming().get('readAt', 0));
  }
}

match /{path=**}/reads/{uid} {
  allow list: if isUser(resource.data.uid);
}
