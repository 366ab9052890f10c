// Times are epoch milliseconds. Days are Indian calendar days as `YYYY-MM-DD`, in any time zone.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const INDIA_OFFSET = 5.5 * HOUR;

export const indianDay = (time) => new Date(time + INDIA_OFFSET).toISOString().slice(0, 10);

export const startOfIndianDay = (day) => Date.parse(day) - INDIA_OFFSET;

export const addDays = (day, count) => indianDay(startOfIndianDay(day) + count * DAY);

export const daysBetween = (earlier, later) => (Date.parse(later) - Date.parse(earlier)) / DAY;

export function indianClock(time) {
  const shifted = new Date(time + INDIA_OFFSET);
  return { hour: shifted.getUTCHours(), minute: shifted.getUTCMinutes() };
}
