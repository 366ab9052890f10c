export const MAX_NAME_LENGTH = 80;

/** Ten crore rupees a quintal: far above saffron. */
export const MAX_PRICE_PAISE = 10_000_000_000;

/** The busiest district reports about 460 quotes a day. This many keep its documents under 1 MB. */
export const MAX_SERIES = 2000;

/** A quote older than this is shown as old, and fires no alert. Mandis close for a day or two at a time. */
export const FRESH_DAYS = 3;

export const CHART_DAYS = 30;

export const MAX_ALERTS = 20;
