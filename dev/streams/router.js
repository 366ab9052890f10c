// Sample streams: recordings that answer range requests, and live HLS channels that loop a clip.
import express from 'express';
import { inProject } from '../environment.js';

const FILES = inProject('dev/streams/files');
const CHANNELS = ['radio', 'tv'];
const SEGMENT_SECONDS = 4;
const SEGMENTS_IN_LOOP = 3;
const SEGMENTS_ON_AIR = 6;

/** A window that slides with the clock. Timestamps start again with each loop, which is a discontinuity. */
function livePlaylist(channel) {
  const first = Math.floor(process.uptime() / SEGMENT_SECONDS);
  const segments = Array.from({ length: SEGMENTS_ON_AIR }, (_, index) => first + index).flatMap((number) => [
    ...(number > first && number % SEGMENTS_IN_LOOP === 0 ? ['#EXT-X-DISCONTINUITY'] : []),
    `#EXTINF:${SEGMENT_SECONDS}.0,`,
    `${channel}/${number}.ts`,
  ]);
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${first}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(first / SEGMENTS_IN_LOOP)}`,
    ...segments,
    '',
  ].join('\n');
}

export const streamsRouter = express.Router().use(express.static(FILES));

for (const channel of CHANNELS) {
  streamsRouter
    .get(`/${channel}.m3u8`, (_, response) =>
      response
        .set('Cache-Control', 'no-store')
        .type('application/vnd.apple.mpegurl')
        .send(livePlaylist(channel)),
    )
    .get(`/${channel}/:number.ts`, ({ params }, response) =>
      response
        .type('video/mp2t')
        .sendFile(`${channel}-${params.number % SEGMENTS_IN_LOOP}.mpegts`, { root: FILES }),
    );
}
