// One call on this phone, the same in the app and in a browser. Its phases:
//   preparing → dialling → ringing ↘
//   preparing → incoming → answering → connecting → connected ⇄ reconnecting, and from any, over.
import { isOpen, RENEW_EVERY } from '@haatbaat/domain/calls/rules.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { createStore } from 'zustand/vanilla';
import { takeSound } from '../../stores/playback.js';
import { createCallMedia } from './callMedia.js';

const GIVE_UP_AFTER = 45 * SECOND;
const RESTART_ICE_EVERY = 12 * SECOND;
const FETCH_SIGNALS_EVERY = 3 * SECOND;

const AT_FIRST = {
  phase: 'preparing',
  muted: false,
  camera: null,
  facing: 'user',
  error: null,
  connectedAt: null,
};

/** `line` is the server and the sealed signals (line.js), and `loadKit` gives WebRTC and the sounds. */
export function createCall({ session, line, loadKit }, { peerId, video }) {
  const { uid, now, speed } = session;
  const store = createStore(() => ({ ...AT_FIRST, peerId, video, slow: speed.store.getState().slow }));
  const { getState: state, setState: set } = store;
  const isOver = () => state().phase === 'over';
  const endTurn = takeSound(() => {}, { forCall: true });
  const timers = {};
  let callId, kit, media, signals, stopFollowingSpeed;

  function enter(phase, changes) {
    if (isOver()) return;
    clearTimeout(timers.deadline);
    timers.mending?.forEach((timer) => clearInterval(timer));
    set({ phase, callId, ...changes });
    if (phase === 'connecting' || phase === 'reconnecting') {
      timers.deadline = setTimeout(() => fail(new AppError('call/lost')), GIVE_UP_AFTER);
    }
  }

  function finish(outcome, error = null) {
    if (isOver()) return;
    const { connectedAt } = state();
    const talkedSec = connectedAt ? Math.max(1, Math.round((now() - connectedAt) / SECOND)) : 0;
    enter('over', { outcome, error, talkedSec, camera: null, peerVideo: null });
    clearInterval(timers.renew);
    stopFollowingSpeed?.();
    signals?.close();
    media?.close();
    kit?.sound.end();
    endTurn();
  }

  function leave(outcome, error) {
    if (isOver()) return;
    finish(outcome, error);
    if (callId) line.end(callId, state().talkedSec);
  }
  const fail = (error) => leave(state().connectedAt ? 'ended' : 'failed', error);

  function ringUntil(phase, expiresAt) {
    enter(phase);
    timers.deadline = setTimeout(() => leave('missed'), expiresAt - now());
  }

  async function prepare() {
    kit = await loadKit();
    if (isOver()) return;
    media = createCallMedia({ kit, store });
    set({ controls: media.controls });
    stopFollowingSpeed = speed.store.subscribe(({ slow }) => slow && media.becomeSlow());
    speed.check();
  }

  function onLink(link) {
    if (link === 'connected') {
      kit.sound.setRingback(false);
      enter('connected', { connectedAt: state().connectedAt ?? now() });
    } else if (state().phase === 'connected' && (link === 'disconnected' || link === 'failed')) {
      enter('reconnecting');
      media.restartIce();
      timers.mending = [
        setInterval(media.restartIce, RESTART_ICE_EVERY),
        setInterval(signals.fetchNext, FETCH_SIGNALS_EVERY),
      ];
    } else if (link === 'failed') {
      media.restartIce();
    }
  }

  /** Takes the server's word on a call. */
  function follow(record) {
    if (!record || record.id !== callId) return;
    if (!isOpen(record)) return finish(record.state);
    if (record.state === 'connected' && state().phase === 'ringing') {
      kit.sound.setRingback(false);
      enter('connecting');
    }
  }

  function join({ call, iceServers }) {
    callId = call.id;
    if (isOver()) return line.end(callId, 0);
    if (!isOpen(call)) return finish(call.state);

    const isCaller = call.callerId === uid;
    if (!isCaller) set({ video: call.video });
    if (call.state === 'ringing') ringUntil('ringing', call.expiresAt);
    else enter('connecting');
    kit.sound.setRingback(call.state === 'ringing');
    signals = line.openSignals(call, { onMessage: media.receive, onError: fail });
    media.connect({ iceServers, isCaller, video: call.video, send: signals.send, onLink, onError: fail });
    timers.renew = setInterval(() => line.renew(callId).then(follow), RENEW_EVERY);
  }

  return {
    store,
    follow,

    /** Nothing reaches the server until the microphone is open. */
    async dial() {
      try {
        await Promise.all([line.check(), prepare()]);
        await media?.open();
      } catch (error) {
        return finish('refused', error);
      }
      if (isOver()) return undefined;
      callId = session.newId();
      enter('dialling', { outgoing: true });
      return line
        .start({ callId, peerId, video: video && !state().slow })
        .then(join)
        .catch(fail);
    },

    async ring(record) {
      callId = record.id;
      await prepare().catch(fail);
      if (isOver()) return;
      ringUntil('incoming', record.expiresAt);
      kit.sound.ring();
    },

    /** Without the microphone it goes on ringing, so that the member can allow it or decline. */
    async answer() {
      if (state().phase !== 'incoming') return undefined;
      set({ phase: 'answering' });
      try {
        await media.open();
      } catch (error) {
        return isOver() || set({ phase: 'incoming', error });
      }
      enter('connecting');
      return isOver() || line.answer(callId).then(join).catch(fail);
    },

    decline() {
      finish('declined');
      line.decline(callId);
    },

    hangUp: () => leave('ended'),
  };
}
