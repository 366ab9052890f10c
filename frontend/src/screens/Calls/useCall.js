import { formatDuration } from '@haatbaat/domain/dates.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { useStore } from 'zustand';
import { useCached } from '../../hooks/useCached.js';
import { useNow } from '../../hooks/useNow.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { switchboardOf } from '../../services/calls/switchboard.js';
import { explainError } from '../../services/device/explainError.js';
import { ownPeople } from '../../services/friends/people.js';
import { usePerson } from '../Chat/useChat.js';

/** `{ call, minimised }`, with the switchboard's actions. */
export function useSwitchboard() {
  const switchboard = switchboardOf(useSession());
  return { ...switchboard, ...useStore(switchboard.store) };
}

/** `dial({ peerId, video })`, which explains itself when no call can start. */
export function useDial() {
  const switchboard = switchboardOf(useSession());
  return (details) => switchboard.dial(details).catch(explainError);
}

const outcomeText = (t, outcome, outgoing) =>
  t(`calls.status.${outgoing && outcome === 'missed' ? 'unanswered' : outcome}`);

/** A finished call as `uid` sees it. */
export function describeCall(t, uid, { callerId, video, state, durationSec }) {
  const outgoing = callerId === uid;
  const missed = !outgoing && (state === 'missed' || state === 'busy');
  const kind = t(video ? 'calls.video' : 'calls.voice');
  const result = durationSec > 0 ? formatDuration(durationSec) : outcomeText(t, state, outgoing);
  const [text, detail] = missed ? [t('calls.status.missed'), t('calls.callBack')] : [kind, result];
  return { outgoing, missed, icon: video ? 'videocam' : 'call', text, detail };
}

/** A friend's first call rings before chat has fetched them, so the saved friends stand in. */
export function usePeerCard(peerId) {
  const friend = useCached(ownPeople.key)?.value.people.find(({ uid }) => uid === peerId);
  return usePerson(peerId) ?? friend ?? {};
}

/** "Ringing…", "3:07" or how it ended. */
export function useStatusText(call) {
  const t = useT();
  const now = useNow(SECOND);
  const { phase, outcome, outgoing, connectedAt, talkedSec } = useStore(call.store);
  if (phase === 'connected') return formatDuration((now - connectedAt) / SECOND);
  if (phase !== 'over') return t(`calls.status.${phase === 'answering' ? 'connecting' : phase}`);
  return [outcomeText(t, outcome, outgoing), talkedSec && formatDuration(talkedSec)]
    .filter(Boolean)
    .join(' · ');
}
