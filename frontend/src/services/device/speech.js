import { AppError } from '@haatbaat/domain/errors.js';
import { findLanguage } from '@haatbaat/domain/languages.js';
import { cutText } from '@haatbaat/domain/text/length.js';
import { SECOND } from '@haatbaat/domain/time.js';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { withDeadline } from '../network/deadline.js';

const UNHURRIED = 0.9;
const SENTENCE_BREAK = /(?<=[.!?।])\s+|\n/;

async function voiceFor(language) {
  // A browser that has no voices never answers.
  const voices = await withDeadline(
    (Platform.OS === 'web' ? 1 : 10) * SECOND,
    Speech.getAvailableVoicesAsync,
  ).catch(() => []);
  const own = voices.filter((voice) => voice.language.split(/[-_]/)[0] === language);
  if (own.length === 0) throw new AppError('speech/no-voice', { language: findLanguage(language).name });
  return own.find((voice) => voice.language.endsWith('IN')) ?? own[0];
}

const say = (sentence, language) =>
  new Promise((resolve, reject) => {
    Speech.speak(cutText(sentence, Speech.maxSpeechInputLength), {
      language,
      rate: UNHURRIED,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });

/** Reads `text` out a sentence at a time, since engines refuse or cut off a long text. */
export async function readAloud(text, language, signal) {
  const voice = await voiceFor(language);
  // Android takes a bare language, and would read a full tag as an unknown one.
  const tag = Platform.OS === 'android' ? language : voice.language;
  signal.addEventListener('abort', () => Speech.stop());
  try {
    for (const sentence of text.split(SENTENCE_BREAK)) {
      if (sentence.trim() && !signal.aborted) await say(sentence, tag);
    }
  } catch (cause) {
    if (!signal.aborted) throw new AppError('speech/failed', {}, { cause });
  }
}
