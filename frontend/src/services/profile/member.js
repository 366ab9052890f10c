// The member's own record: `{ account, profile, preferences }`.
import { HOUR } from '@haatbaat/domain/time.js';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { dropFile, removeUpload, uploadFile } from '../session/uploads.js';

export const ownMember = { key: 'member', route: 'profile.mine', keep: true, freshFor: HOUR };

const COLLECTIONS = { profile: 'profiles', preferences: 'preferences' };

const queueChanges = (part) => (session, changes) =>
  session.queue.add({ id: part, kind: part, lane: part, payload: (waiting) => ({ ...waiting, ...changes }) });

export const saveProfile = queueChanges('profile');
export const savePreferences = queueChanges('preferences');

/** `photo` is a kept file, or null for none. It shares the profile's lane, so the profile exists first. */
export const saveProfilePhoto = (session, photo) =>
  session.queue.add({ id: 'profilePhoto', kind: 'profilePhoto', lane: 'profile', payload: { photo } });

const sendChanges = (part) => async (session, changes) => {
  await session.firestore((db) =>
    setDoc(
      doc(db, COLLECTIONS[part], session.uid),
      { ...changes, updatedAt: serverTimestamp() },
      { merge: true },
    ),
  );
  await session.cache.update(ownMember.key, (member) => ({
    ...member,
    [part]: { ...member[part], ...changes },
  }));
};

async function sendPhoto(session, { photo, uploadedUrl }, { signal, saveProgress }) {
  const photoUrl = photo && (uploadedUrl ?? (await uploadFile(session, photo, 'avatar', { signal })));
  await saveProgress({ photo, uploadedUrl: photoUrl });
  const replacedUrl = (await session.cache.read(ownMember.key)).value.profile?.photoUrl;
  await sendChanges('profile')(session, { photoUrl });

  if (photo) await dropFile(session, photo);
  if (replacedUrl && replacedUrl !== photoUrl) {
    await removeUpload(session, replacedUrl);
  }
}

export const profileSenders = {
  profile: sendChanges('profile'),
  preferences: sendChanges('preferences'),
  profilePhoto: sendPhoto,
  removeUpload: ({ mediaStore, uid, getToken }, { url }) =>
    mediaStore?.remove(url, { userId: uid, getToken }),
};
