rules_version = '2';

// Assembled from backend/firestore/rules by `npm run firestore`. What no rule allows is denied.
service cloud.firestore {
  match /databases/{database}/documents {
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

    // Other members read posts through the feed's routes. Here an author can only check on their own write.
    function isOwnOrMissingWriting() {
      return signedIn() && (resource == null || resource.data.authorId == request.auth.uid);
    }

    // With no underscore, which parts the two halves of a like's id.
    function isWritingId(id) {
      return id.matches('[A-Za-z0-9-]{1,64}');
    }

    function isNewWriting(id) {
      return isWritingId(id)
        && mayWriteAs(incoming().authorId) && incoming().createdAt == request.time && tookPostingTurn();
    }

    // The same test as mayRead in backend/services/feed/audience.js.
    function isInAudienceOf(postId) {
      let post = get(/databases/$(database)/documents/posts/$(postId)).data;
      let uid = request.auth.uid;
      return isWritingId(postId) && !post.get('deleted', false) && !post.get('hidden', false)
        && (post.authorId == uid
          || (post.groupId == null
            ? (post.authorId == null ? uid in post.readers : areFriends(post.authorId, uid))
            : isGroupMember(post.groupId)
              && (post.authorId == null || !(hasBlocked(post.authorId, uid) || hasBlocked(uid, post.authorId)))));
    }

    // The counts, `hidden`, `deleted` and the friends among `readers` are the server's.
    match /posts/{postId} {
      function isPhotoOrAbsent(photos, index) {
        return photos.size() <= index
          || (photos[index].keys().hasOnly(['url', 'thumbUrl'])
            && isUrl(photos[index].url) && isUrl(photos[index].thumbUrl));
      }

      function arePostPhotos(photos) {
        return photos is list && photos.size() <= 4
          && isPhotoOrAbsent(photos, 0) && isPhotoOrAbsent(photos, 1)
          && isPhotoOrAbsent(photos, 2) && isPhotoOrAbsent(photos, 3);
      }

      function isPostVideo(video) {
        return video.keys().hasOnly(['url', 'thumbUrl', 'durationSec', 'sizeBytes'])
          && isUrl(video.url) && (video.thumbUrl == null || isUrl(video.thumbUrl))
          && video.durationSec is int && video.durationSec >= 0
          && video.sizeBytes is int && video.sizeBytes >= 0 && video.sizeBytes <= 64 * 1024 * 1024;
      }

      function hasPostContent(post) {
        return isText(post.text, 0, 2000) && arePostPhotos(post.photos)
          && (post.video == null || (isPostVideo(post.video) && post.photos.size() == 0))
          && (post.repostOf == null
            ? post.text.size() > 0 || post.photos.size() > 0 || post.video != null
            : isWritingId(post.repostOf) && post.photos.size() == 0 && post.video == null);
      }

      function hasOneAudience(post) {
        return post.groupId == null
          ? post.readers == [post.authorId]
          : isGroupMember(post.groupId) && post.readers == [post.authorId, 'group:' + post.groupId];
      }

      allow get: if isOwnOrMissingWriting();
      allow create: if isNewWriting(postId)
        && touchesOnly(['authorId', 'createdAt', 'groupId', 'readers', 'text', 'photos', 'video', 'repostOf'])
        && hasPostContent(incoming()) && hasOneAudience(incoming());
    }

    match /comments/{commentId} {
      allow get: if isOwnOrMissingWriting();
      allow create: if isNewWriting(commentId)
        && touchesOnly(['authorId', 'createdAt', 'postId', 'text'])
        && isText(incoming().text, 1, 1000) && isInAudienceOf(incoming().postId);
      allow delete: if isOwnOrMissingWriting() && mayWrite();
    }

    // A like may be written or removed again, so that a retry needs no reading back.
    match /likes/{likeId} {
      allow create, update: if mayWriteAs(incoming().userId) && isUnpaused('likes')
        && incoming().keys().hasOnly(['postId', 'userId'])
        && likeId == incoming().postId + '_' + incoming().userId
        && isInAudienceOf(incoming().postId);
      allow delete: if mayWriteAs(likeId.split('_')[1]);
    }

    // Costs one lookup, however many groups are asked about.
    function isGroupMember(groupId) {
      let membership = /databases/$(database)/documents/memberships/$(request.auth.uid);
      return signedIn() && exists(membership) && groupId in get(membership).data.groupIds;
    }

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

    // Orders, complaints, addresses, sales and the shop's settings are the server's, and are read
    // through its routes. Only the cart is written from a phone.
    match /carts/{uid} {
      allow get: if isUser(uid);
      allow create, update: if mayWriteAs(uid)
        && touchesOnly(['quantities', 'addedPaise', 'updatedAt'])
        && isQuantities(incoming().get('quantities', {}))
        && isPriceOfEach(incoming().get('addedPaise', {}), incoming().get('quantities', {}))
        && incoming().updatedAt == request.time;
    }

    // From product id to quantity.
    function isQuantities(value) {
      return value is map && isIdList(value.keys(), 40)
        && value.values().hasOnly([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20]);
    }

    function isPriceOfEach(prices, quantities) {
      return prices is map && prices.keys().toSet() == quantities.keys().toSet()
        && prices.values().join(',').matches('([0-9]{1,10}(,[0-9]{1,10}){0,39})?');
    }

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

    // Prices and forecasts are the server's alone, and are read through its routes.

    // A member has the slots 0 to 19. Setting an alert wakes it; only the server puts a time in `firedAt`.
    match /preferences/{uid}/priceAlerts/{slot} {
      allow create, update: if mayWriteAs(uid)
        && slot.matches('1?[0-9]')
        && incoming().keys().hasOnly(['districtId', 'market', 'commodity', 'direction', 'targetPaise', 'setAt', 'firedAt'])
        && incoming().districtId.matches('[0-9]{1,4}')
        && isText(incoming().market, 1, 80)
        && isText(incoming().commodity, 1, 80)
        && incoming().direction in ['above', 'below']
        && incoming().targetPaise is int && incoming().targetPaise > 0 && incoming().targetPaise <= 10000000000
        && incoming().setAt == request.time
        && incoming().firedAt == null;
      allow delete: if isUser(uid);
    }

    // The server's part of a member: number, role, expert tags, suspension.
    match /accounts/{uid} {
      allow get: if isUser(uid);
    }

    // The public part. It cannot be listed, and `expert` is the server's mark.
    match /profiles/{uid} {
      allow get: if signedIn();
      allow create, update: if mayWriteAs(uid)
        && touchesOnly(['name', 'village', 'stateId', 'districtId', 'crops', 'language', 'photoUrl', 'updatedAt'])
        && isText(incoming().name, 2, 40) && incoming().name.matches('.{2,}')
        && isText(incoming().village, 2, 60) && incoming().village.matches('.{2,}')
        && incoming().stateId.matches('[0-9]{1,2}')
        && incoming().districtId.matches('[0-9]{1,4}')
        && isIdList(incoming().crops, 20)
        && incoming().language.matches('[a-z]{2,3}')
        && (incoming().get('photoUrl', null) == null || isUrl(incoming().photoUrl))
        && incoming().updatedAt == request.time;
    }

    // The private part.
    match /preferences/{uid} {
      allow get: if isUser(uid);
      allow create, update: if mayWriteAs(uid)
        && touchesOnly(['market', 'priceUnit', 'mutedKinds', 'noticesSeenAt', 'updatedAt'])
        && (incoming().get('market', null) == null || isText(incoming().market, 1, 120))
        && isText(incoming().get('priceUnit', ''), 0, 20)
        && isIdList(incoming().get('mutedKinds', []), 10)
        && incoming().get('noticesSeenAt', 0) is int
        && incoming().updatedAt == request.time;
    }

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
  }
}
