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
