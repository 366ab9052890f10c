// Without pushes everything still arrives in the app, so the Notifier's failures are let go.
import { SECOND } from '@haatbaat/domain/time.js';
import { useDevice } from '../../stores/device.js';
import { presentPush } from '../family/presentPush.js';
import { withDeadline } from '../network/deadline.js';

export function createPushes({ notifier, connection, store }) {
  const present = (push) =>
    presentPush(push, { household: useDevice.getState().household, openUid: store.getState().session?.uid });
  const onOpen = (tappedPush) => store.setState({ tappedPush });
  return {
    start: ({ uid, getToken }) =>
      notifier?.register({ userId: uid, getToken, present, onOpen }).catch(() => {}),

    /** Offline the server cannot be told, but `present` shows nothing for an account that has left. */
    async stop({ uid, getToken }) {
      if (!notifier || !connection.isOnline()) return;
      await withDeadline(10 * SECOND, () => notifier.unregister({ userId: uid, getToken })).catch(() => {});
    },
  };
}
