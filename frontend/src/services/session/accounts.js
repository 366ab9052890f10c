// The accounts on this phone. One at most is open; the others go on sending what they had queued.
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { chooseLanguage } from '../../i18n/language.js';
import { useDevice } from '../../stores/device.js';
import { clearFeedback } from '../../stores/feedback.js';
import { authPersistence } from '../device/authPersistence';
import { keptFilesOf } from '../device/keptFiles';
import { checkRoomFor, findInHousehold, joinHousehold, leaveHousehold } from '../family/household.js';
import { USUAL_TIMEOUT } from '../network/server.js';
import { ownMember, saveProfile } from '../profile/member.js';
import { accountsWithUnsent, eraseAccountData } from '../storage/accountData.js';
import { openFirebase, throwAsAppError } from './firebase.js';
import { openSession } from './openSession.js';
import { createPushes } from './pushes.js';

export function createAccounts({ settings, server, database, mediaStore, notifier, areas }) {
  const store = createStore(() => ({ session: null, tappedPush: null }));
  const senders = Object.assign({}, ...areas.map((area) => area.senders));
  const pushes = createPushes({ notifier, connection: server.connection, store });
  const sessions = new Map();
  let stops = [];
  let beingDeleted = null;

  const firebaseOf = (uid) => openFirebase(uid, settings, authPersistence);
  const signInWith = ({ uid, token }) =>
    server.connection.attempt(USUAL_TIMEOUT, () =>
      signInWithCustomToken(firebaseOf(uid).auth, token).catch(throwAsAppError),
    );

  async function startSession(uid) {
    const parts = {
      settings,
      server,
      database,
      senders,
      mediaStore,
      firebase: firebaseOf(uid),
      files: keptFilesOf(uid),
    };
    // When the server ends a sign-in, unsent items stay for the member's return.
    const onSignedOut = () =>
      session === beingDeleted || forget(session, { erase: session.queue.items().length === 0 });
    const session = await openSession({ uid, ...parts, onSignedOut });
    session.queue.start();
    return session;
  }

  function sessionOf(uid) {
    if (!sessions.has(uid)) sessions.set(uid, startSession(uid));
    return sessions.get(uid);
  }

  function leave() {
    stops.splice(0).forEach((stop) => stop?.());
    clearFeedback();
    store.setState({ session: null });
    useDevice.setState({ openUid: null });
  }

  async function open(uid) {
    const [session] = await Promise.all([sessionOf(uid), chooseLanguage(findInHousehold(uid).language)]);
    if (!(await session.cache.read(ownMember.key))) await session.refresh(ownMember);
    useDevice.setState({ openUid: uid });
    stops = areas.map((area) => area.start?.(session));
    store.setState({ session });
    pushes.start(session);
  }

  async function forget(session, { erase, deleted = false }) {
    const { uid } = session;
    if (!sessions.delete(uid)) return;
    leaveHousehold(uid);
    if (store.getState().session === session) leave();
    await session.close();
    await signOut(firebaseOf(uid).auth);
    if (erase) {
      await Promise.all([
        eraseAccountData(database, uid),
        session.files.dropAll(),
        ...areas.map((area) => area.erase?.(session, { deleted })),
      ]);
    }
  }

  return {
    store,
    open,
    /** Closes the open account, which stays signed in. */
    leave,

    /** At launch. It waits for no network, and an account with a PIN stays closed. */
    async resume() {
      const last = findInHousehold(useDevice.getState().openUid);
      if (last && !last.pinHash) await open(last.uid);
      (await accountsWithUnsent(database)).filter(findInHousehold).forEach(sessionOf);
    },

    /** Takes the reply of `signIn.verifyCode`. */
    async add({ uid, token, member }) {
      checkRoomFor(uid);
      await signInWith({ uid, token });
      const { language } = useDevice.getState();
      const session = await sessionOf(uid);
      await session.cache.write(ownMember.key, member, ownMember);
      if (member.profile && member.profile.language !== language) await saveProfile(session, { language });
      joinHousehold({ uid, language, name: member.profile?.name ?? '' });
      await open(uid);
    },

    /** `verify(more)` sends the member's code to `signIn.verifyCode`. It ends this phone's sign-in too, and gives the next. */
    signOutOthers: (session, verify) =>
      session.replaceSignIn(async () => signInWith(await verify({ signOutOthers: true }))),

    async signOut(session) {
      await pushes.stop(session);
      await forget(session, { erase: true });
    },

    async deleteAccount(session) {
      await pushes.stop(session);
      // The server ends the sign-in too, and that must not be taken for an ordinary sign-out.
      beingDeleted = session;
      try {
        await session.call('account.delete');
        await forget(session, { erase: true, deleted: true });
      } catch (error) {
        pushes.start(session);
        throw error;
      } finally {
        beingDeleted = null;
      }
    },
  };
}
