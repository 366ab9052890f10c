/** Wider than the coldest night in Dras and the hottest day in Phalodi. */
export const COLDEST_C = -60;
export const HOTTEST_C = 55;
export const MAX_RAIN_MM = 2000;
export const MAX_SUMMARY_LENGTH = 200;

export const FORECAST_DAYS = 5;

/** A date further than this from the day of issue is a slip, or has its day and month swapped. */
export const MAX_DAYS_AHEAD = 21;
export const MAX_DAYS_BEHIND = 7;
