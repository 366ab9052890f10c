import { MAX_VOICE_SECONDS } from '@haatbaat/domain/media/voice.js';
import { useAudioRecorder } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { useT } from '../i18n/language.js';
import {
  secondsRecorded,
  startRecording,
  stopRecording,
  VOICE_RECORDING,
} from '../services/device/recording.js';
import { explainError } from '../services/device/explainError.js';
import { toast } from '../stores/feedback.js';
import { takeSound } from '../stores/playback.js';
import { useLatest } from './useLatest.js';
import { useOnLeave } from './useOnLeave.js';

/** One recording at a time. `seconds` is null while nothing is being recorded. */
export function useVoiceRecorder(onRecorded) {
  const t = useT();
  const recorder = useAudioRecorder(VOICE_RECORDING);
  const take = useRef(null);
  const [seconds, setSeconds] = useState(null);

  async function start() {
    if (take.current) return;
    try {
      take.current = { endTurn: takeSound(cancel), started: startRecording(recorder) };
      await take.current.started;
      setSeconds(0);
    } catch (error) {
      take.current?.endTurn();
      take.current = null;
      explainError(error);
    }
  }

  /** The finger may lift before the microphone is open, so this waits for the start. */
  async function stop(deliver) {
    const current = take.current;
    if (!current || current.stopping) return;
    current.stopping = true;
    const [opened] = await Promise.allSettled([current.started]);
    if (opened.status === 'rejected') return;
    setSeconds(null);
    const file = await stopRecording(recorder).finally(() => {
      current.endTurn();
      take.current = null;
    });
    await deliver?.(file);
  }

  // A recorder whose screen has gone is already released, and so already stopped.
  const cancel = () => stop().catch(() => {});
  const finish = () =>
    stop((file) => (file ? onRecorded(file) : toast(t('media.voice.holdHint'), { tone: 'info' }))).catch(
      explainError,
    );

  const recording = seconds !== null;
  const latestFinish = useLatest(finish);
  useEffect(() => {
    if (!recording) return undefined;
    const clock = setInterval(() => {
      // On a slow phone a tick can come after the recording has ended and before the redraw.
      if (!take.current || take.current.stopping) return;
      const elapsed = Math.floor(secondsRecorded(recorder));
      setSeconds(elapsed);
      if (elapsed >= MAX_VOICE_SECONDS) latestFinish.current();
    }, 250);
    return () => clearInterval(clock);
  }, [recording, recorder, latestFinish]);
  useOnLeave(cancel);

  return { recording, seconds, start, finish, cancel };
}
