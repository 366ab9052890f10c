/** The public key history under the profile stays, so that others can still read old messages. */
export async function eraseMember({ db, auth, mediaStore }, uid) {
  const profile = await db.doc(`profiles/${uid}`).get();
  if (profile.get('photoUrl')) await mediaStore?.remove(profile.get('photoUrl'), { userId: uid });
  await auth.deleteUser(uid).catch((error) => error.code === 'auth/user-not-found' || Promise.reject(error));
  await db.recursiveDelete(db.doc(`accounts/${uid}`));
  await db
    .batch()
    .delete(db.doc(`preferences/${uid}`))
    .delete(profile.ref)
    .commit();
}
