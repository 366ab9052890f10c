import { expect, test } from 'vitest';
import { isTooSlowForVideo, tuneDescription } from './tuning.js';

const sdp = (...lines) => `${lines.flat().join('\r\n')}\r\n`;
const AUDIO = [
  'v=0',
  'm=audio 9 UDP/TLS/RTP/SAVPF 109 63',
  'c=IN IP4 0.0.0.0',
  'a=rtpmap:109 opus/48000/2',
  'a=fmtp:63 109/109',
];
const VIDEO = ['m=video 9 UDP/TLS/RTP/SAVPF 109', 'c=IN IP4 0.0.0.0'];

test('replaces the Opus settings under any payload number, caps video, and touches nothing else', () => {
  const offer = sdp(AUDIO, 'a=fmtp:109 stereo=1', 'a=maxptime:60', VIDEO, 'a=fmtp:109 apt=96');
  const tuned = tuneDescription(offer, { slow: true });
  expect(tuned).toBe(
    sdp(
      AUDIO,
      'a=fmtp:109 useinbandfec=1;usedtx=1;maxaveragebitrate=8000',
      'a=ptime:120',
      VIDEO,
      'b=AS:400',
      'a=fmtp:109 apt=96',
    ),
  );
  expect(tuneDescription(tuneDescription(offer, { slow: false }), { slow: true })).toBe(tuned);
});

test.each([
  [[40, 60, 90], false],
  [[300, 50, 50, 120, 50], false],
  [[100, 100, 100, 100], false],
  [[NaN, NaN, NaN, NaN], false],
  [[300, 99, 80, 60, 70], true],
])('readings of %j kbps drop video: %s', (readings, dropped) => {
  expect(isTooSlowForVideo(readings)).toBe(dropped);
});
