// Dates in words. The names come from the locale files, because Hermes lacks parts of Intl.
import { daysBetween, indianClock, indianDay } from './time.js';

const twoDigits = (number) => String(number).padStart(2, '0');
const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

/** `23 Sep 2025`. The year is left out when it is that of `today`. */
export function formatDate(t, day, today = '') {
  const [year, month, date] = day.split('-');
  const short = `${Number(date)} ${t(`common.months.${Number(month)}`)}`;
  return today.startsWith(year) ? short : `${short} ${year}`;
}

/** The first and last of some days: `1 Sep 2025 – 5 Sep 2025`, or one date if they are the same. */
export function formatDates(t, days) {
  const inOrder = [...new Set(days)].sort();
  return [...new Set([inOrder[0], inOrder.pop()])].map((day) => formatDate(t, day)).join(' – ');
}

/** `Today`, `Yesterday`, `Tomorrow` or the date. */
export function formatDay(t, day, today) {
  const near = NEAR_DAYS[daysBetween(today, day)];
  return near ? t(near) : formatDate(t, day, today);
}

/** `formatDay` for the day of a time. */
export const formatDayOf = (t, time, now) => formatDay(t, indianDay(time), indianDay(now));

export const formatWeekday = (t, day) => t(`common.weekdays.${new Date(day).getUTCDay()}`);

function partOfDay(hour) {
  if (hour < 4) return 'smallHours';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** `4:05 pm`, or `शाम 4:05`. */
export function formatClock(t, time) {
  const { hour, minute } = indianClock(time);
  return t(`common.clock.${partOfDay(hour)}`, { time: `${hour % 12 || 12}:${twoDigits(minute)}` });
}

/** `4:05 pm` for a time today, and with its day otherwise. */
export function formatMoment(t, time, now) {
  const [day, today] = [indianDay(time), indianDay(now)];
  return day === today ? formatClock(t, time) : `${formatDay(t, day, today)}, ${formatClock(t, time)}`;
}

/** `4:05 pm` for a time today, and only its day otherwise. */
export function formatWhen(t, time, today) {
  const day = indianDay(time);
  return day === today ? formatClock(t, time) : formatDay(t, day, today);
}

/** `3:07` or `1:03:07`. */
export function formatDuration(totalSeconds) {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}
