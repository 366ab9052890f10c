import { isDirect } from '@haatbaat/domain/chat/ids.js';
import { useCached } from '../../hooks/useCached.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useSession } from '../../hooks/useSession.js';
import { callHistory, CALLS_HEARD } from '../../services/calls/history.js';

const NONE = [];

/** A conversation's finished calls, newest first. */
export function useCallHistory(conversationId) {
  const { uid } = useSession();
  const resource = isDirect(conversationId) ? callHistory(uid, conversationId) : null;
  const [saved, heard] = [useCached(resource?.key), useCached(CALLS_HEARD)];
  const isBehind = saved === null || saved?.savedAt < heard?.value.from;
  useSaved(isBehind ? resource : null);
  return saved?.value ?? NONE;
}
