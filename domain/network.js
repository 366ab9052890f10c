export const SLOW_KBPS = 100;

/** Takes a quarter of a second at the threshold: enough to time, and almost no data. */
export const SPEED_SAMPLE_BYTES = 3000;

/** Throughput from the time of an empty reply and of one that carried the sample. */
export const sampleKbps = (emptyMs, sampleMs) => (SPEED_SAMPLE_BYTES * 8) / Math.max(sampleMs - emptyMs, 1);

/** How many routes one request may ask for. */
export const MAX_CALLS_TOGETHER = 8;
