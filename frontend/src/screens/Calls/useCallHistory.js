import { isDirect } from '@haatbaat/domain/chat/ids.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useSession } from '../../hooks/useSession.js';
import { callHistory } from '../../services/calls/history.js';

const NONE = [];

/** A conversation's finished calls, newest first. */
export function useCallHistory(conversationId) {
  const { uid } = useSession();
  return useSaved(isDirect(conversationId) ? callHistory(uid, conversationId) : null).data ?? NONE;
}
