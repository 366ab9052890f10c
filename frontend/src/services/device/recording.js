import { AppError } from '@haatbaat/domain/errors.js';
import { MAX_VOICE_SECONDS, MIN_VOICE_SECONDS, VOICE_BITS_PER_SECOND } from '@haatbaat/domain/media/voice.js';
import { SECOND } from '@haatbaat/domain/time.js';
import {
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { enterListeningMode, enterRecordingMode } from './audioMode.js';
import { sizeOfFile } from './fileSize';
import { voiceFormat } from './voiceFormat';

const FORMAT = voiceFormat();

export const VOICE_RECORDING = {
  extension: '.m4a',
  sampleRate: 16000,
  numberOfChannels: 1,
  bitRate: VOICE_BITS_PER_SECOND,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
  web: FORMAT.web,
};

async function askForMicrophone() {
  const granted =
    (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;
  if (!granted) throw new AppError('permission/microphone');
}

export const secondsRecorded = (recorder) => recorder.getStatus().durationMillis / SECOND;

export async function startRecording(recorder) {
  await askForMicrophone();
  try {
    await enterRecordingMode();
    await recorder.prepareToRecordAsync(VOICE_RECORDING);
    recorder.record();
  } catch (cause) {
    throw new AppError('voice/failed', {}, { cause });
  }
}

/** The recording as a file, or null if it is too short to hold a word. */
export async function stopRecording(recorder) {
  const seconds = secondsRecorded(recorder);
  await recorder.stop();
  await enterListeningMode();
  if (seconds < MIN_VOICE_SECONDS) return null;
  const { uri } = recorder;
  const sizeBytes = uri && (await sizeOfFile(uri));
  if (!sizeBytes) throw new AppError('voice/failed');
  return { ...FORMAT.file, uri, sizeBytes, durationSec: Math.min(Math.round(seconds), MAX_VOICE_SECONDS) };
}
