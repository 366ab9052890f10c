export const MAX_VOICE_SECONDS = 5 * 60;

/** Anything shorter was a tap, not a message. */
export const MIN_VOICE_SECONDS = 0.7;

/** Clear speech at 120 KB a minute, which GPRS uploads faster than it was spoken. */
export const VOICE_BITS_PER_SECOND = 16000;
