/** Wider than the coldest night in Dras and the hottest day in Phalodi. */
export const COLDEST_C = -60;
export const HOTTEST_C = 55;
export const MAX_RAIN_MM = 2000;
export const MAX_SUMMARY_LENGTH = 200;

export const FORECAST_DAYS = 5;

/** No forecast reaches further than this, so a later date is a slip. */
export const MAX_DAYS_AHEAD = 30;
