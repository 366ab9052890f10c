const AAC = 'audio/mp4;codecs=mp4a.40.2';
// The AAC encoder of Windows takes nothing lower.
const WINDOWS_AAC = { bitRate: 96_000 };

/** AAC, which every client plays, if the browser can record it. `web` is expo-audio's options for it. */
export function voiceFormat() {
  if (!globalThis.MediaRecorder?.isTypeSupported(AAC))
    return { file: { name: 'voice.webm', mimeType: 'audio/webm' }, web: { mimeType: 'audio/webm' } };
  return {
    file: { name: 'voice.m4a', mimeType: 'audio/mp4' },
    web: { mimeType: AAC, ...(navigator.userAgent.includes('Windows') && WINDOWS_AAC) },
  };
}
