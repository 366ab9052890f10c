// The console's counterpart of startPhone. It is online only, so it has no cache, queue or SQLite,
// and can be open in any number of tabs beside the app.
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { authPersistence } from '../device/authPersistence';
import { watchNetwork } from '../device/watchNetwork.js';
import { createServer } from '../network/server.js';
import { openFirebase, throwAsAppError, tokenOf } from '../session/firebase.js';
import { MINUTE } from '@haatbaat/domain/time.js';

// As long as the Function itself may run: a bulk move is one request.
const TIMEOUT = 2 * MINUTE;

const gzip = (text) =>
  new Response(new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'))).arrayBuffer();

export async function openDesk({ settings, mediaStore }) {
  const server = createServer({ functionsUrl: settings.functionsUrl, gzip });
  const { auth } = openFirebase('console', settings, authPersistence);
  const getToken = () => tokenOf(auth);
  watchNetwork(server.connection);

  async function call(route, input) {
    try {
      return (await server.request(route, input, { getToken, timeoutMs: TIMEOUT })).result;
    } catch (error) {
      if (error.code === 'access/signed-out') await signOut(auth);
      throw error;
    }
  }

  const sessionOf = (user) =>
    user && {
      uid: user.uid,
      call,
      getToken,
      settings,
      mediaStore,
      connection: server.connection,
      now: server.now,
    };

  await auth.authStateReady();
  const store = createStore(() => ({ session: sessionOf(auth.currentUser) }));
  onAuthStateChanged(auth, (user) => store.setState({ session: sessionOf(user) }));

  return {
    server,
    settings,
    accounts: {
      store,
      add: ({ token }) => signInWithCustomToken(auth, token).catch(throwAsAppError),
      signOut: () => signOut(auth),
    },
  };
}
