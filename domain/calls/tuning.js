// A sender obeys the description that it got from the other side, so that is the one to edit.
import { SLOW_KBPS } from '../network.js';

// On a slow link packet headers outweigh speech, so long packets save more than a low bitrate does.
const OPUS = {
  usual: { bitsPerSecond: 24000, packetMs: 40 },
  slow: { bitsPerSecond: 8000, packetMs: 120 },
};
const MAX_VIDEO_KBPS = 400;
const LOW_READINGS_TO_DROP = 4;

function tuneAudio(lines, { bitsPerSecond, packetMs }) {
  const payload = lines.map((line) => /^a=rtpmap:(\d+) opus\//i.exec(line)?.[1]).find(Boolean);
  const isReplaced = (line) => line.startsWith(`a=fmtp:${payload} `) || /^a=(max)?ptime:/.test(line);
  return [
    ...lines.filter((line) => !isReplaced(line)),
    `a=fmtp:${payload} useinbandfec=1;usedtx=1;maxaveragebitrate=${bitsPerSecond}`,
    `a=ptime:${packetMs}`,
  ];
}

const capVideo = (lines) =>
  lines
    .filter((line) => !line.startsWith('b='))
    .flatMap((line) => (line.startsWith('c=') ? [line, `b=AS:${MAX_VIDEO_KBPS}`] : line));

export function tuneDescription(sdp, { slow }) {
  const tuned = sdp.split(/^(?=m=)/m).flatMap((section) => {
    const lines = section.split(/\r?\n/).filter(Boolean);
    if (section.startsWith('m=audio')) return tuneAudio(lines, slow ? OPUS.slow : OPUS.usual);
    return section.startsWith('m=video') ? capVideo(lines) : lines;
  });
  return `${tuned.join('\r\n')}\r\n`;
}

/** From the bandwidth estimates taken while video was sent. One dip, or the climb at the start, is not enough. */
export const isTooSlowForVideo = (readingsKbps) =>
  readingsKbps.length >= LOW_READINGS_TO_DROP &&
  readingsKbps.slice(-LOW_READINGS_TO_DROP).every((kbps) => kbps < SLOW_KBPS);
