// A district's forecast days as they are kept: short rows in one string, oldest first.
const KEPT_DAYS = 400;

export const packForecast = (days) =>
  JSON.stringify(days.map((day) => [day.date, day.minC, day.maxC, day.rainMm, day.summary, day.issuedAt]));

export const unpackForecast = (packed) =>
  JSON.parse(packed || '[]').map(([date, minC, maxC, rainMm, summary, issuedAt]) => ({
    date,
    minC,
    maxC,
    rainMm,
    summary,
    issuedAt,
  }));

const sameWeather = (a, b) => ['minC', 'maxC', 'rainMm', 'summary'].every((field) => a[field] === b[field]);

/** The latest revision of each day wins. One that does not say when it was issued counts as issued `now`. */
export function mergeForecast(kept, incoming, now) {
  const days = new Map(kept.map((day) => [day.date, day]));
  const counts = { added: 0, changed: 0, unchanged: 0 };
  for (const day of incoming) {
    const earlier = days.get(day.date);
    const issuedAt = Math.min(day.issuedAt ?? now, now);
    const wins = !earlier || issuedAt >= earlier.issuedAt;
    const isNews = wins && !(earlier && sameWeather(earlier, day));
    if (isNews || (wins && day.issuedAt)) days.set(day.date, { ...day, issuedAt });
    if (isNews) counts[earlier ? 'changed' : 'added'] += 1;
    else counts.unchanged += 1;
  }
  const inOrder = [...days.keys()].sort().map((date) => days.get(date));
  return { days: inOrder.slice(-KEPT_DAYS), counts };
}
