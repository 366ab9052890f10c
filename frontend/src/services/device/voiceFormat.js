export const voiceFormat = () => ({ file: { name: 'voice.m4a', mimeType: 'audio/mp4' } });
