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
