// Costs one lookup, however many groups are asked about.
function isGroupMember(groupId) {
  let membership = /databases/$(database)/documents/memberships/$(request.auth.uid);
  return signedIn() && exists(membership) && groupId in get(membership).data.groupIds;
}
