import { afterEach, expect, it, vi } from 'vitest';
import { voiceFormat } from './voiceFormat.web.js';

const AAC = 'audio/mp4;codecs=mp4a.40.2';

afterEach(() => vi.unstubAllGlobals());

it.each([
  ['Android', [AAC, 'audio/webm'], 'voice.m4a', { mimeType: AAC }],
  ['Windows NT', [AAC, 'audio/webm'], 'voice.m4a', { mimeType: AAC, bitRate: 96_000 }],
  ['Linux', ['audio/mp4', 'audio/webm'], 'voice.webm', { mimeType: 'audio/webm' }],
])('a browser on %s that offers %j records %s', (userAgent, offered, name, web) => {
  vi.stubGlobal('navigator', { userAgent });
  vi.stubGlobal('MediaRecorder', { isTypeSupported: (type) => offered.includes(type) });
  expect(voiceFormat()).toEqual({ file: expect.objectContaining({ name }), web });
});
