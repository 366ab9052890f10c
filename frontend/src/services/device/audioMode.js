import { setAudioModeAsync } from 'expo-audio';

// Each call replaces the whole mode. Lock-screen controls need `doNotMix`.
const ALWAYS = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' };

export const enterListeningMode = () => setAudioModeAsync(ALWAYS);

export const enterRecordingMode = () => setAudioModeAsync({ ...ALWAYS, allowsRecording: true });
