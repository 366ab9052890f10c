import { useT } from '../i18n/language.js';
import { changeFriendship } from '../services/friends/members.js';
import { confirm, toast, toastError } from '../stores/feedback.js';
import { useAction } from './useAction.js';
import { useSession } from './useSession.js';

/** What the member can do about one person. Removing and blocking ask first, and each step ends in a toast. */
export function useFriendship({ uid, name }) {
  const t = useT();
  const session = useSession();
  const { run, busy } = useAction(
    async (step, outcome) => {
      const status = await changeFriendship(session, uid, step);
      toast(t(`friends.outcome.${status ?? outcome}`, { name }));
    },
    { onError: toastError },
  );

  const agrees = (action, icon) =>
    confirm({
      title: t(`friends.${action}Title`, { name }),
      message: t(`friends.${action}Hint`),
      label: t(`friends.${action}`),
      icon,
      danger: true,
    });

  return {
    busy,
    request: () => run('request'),
    accept: () => run('accept', 'withdrawn'),
    decline: () => run('remove', 'declined'),
    withdraw: () => run('remove', 'withdrawn'),
    unfriend: async () => (await agrees('unfriend', 'person-remove-outline')) && run('remove', 'removed'),
    block: async () => (await agrees('block', 'ban-outline')) && run('block'),
    unblock: () => run('unblock', 'unblocked'),
  };
}
