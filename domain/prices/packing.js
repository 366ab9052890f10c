// Quotes as one short string. Firestore's wire format spends more on a field's wrapping than on its value,
// and a district's quotes repeat a few dozen names and dates.

const rupees = (paise) => (paise ?? 0) / 100;
const paise = (amount) => Math.round(amount * 100) || null;

/** A quote may carry `previous: { date, modalPaise }`, the one before it in its series. */
export function packQuotes(quotes) {
  const words = new Map();
  const word = (text) => words.get(text) ?? words.set(text, words.size).get(text);
  const rows = quotes.map(
    ({ market, commodity, variety, grade, date, minPaise, maxPaise, modalPaise, previous }) => {
      const row = [word(market), word(commodity), word(variety), word(grade), word(date)];
      row.push(rupees(minPaise), rupees(maxPaise), rupees(modalPaise));
      if (previous) row.push(word(previous.date), rupees(previous.modalPaise));
      return row;
    },
  );
  return JSON.stringify([[...words.keys()], rows]);
}

export function unpackQuotes(packed) {
  const [words, rows] = packed ? JSON.parse(packed) : [[], []];
  return rows.map(
    ([market, commodity, variety, grade, date, min, max, modal, previousDate, previousModal]) => ({
      market: words[market],
      commodity: words[commodity],
      variety: words[variety],
      grade: words[grade],
      date: words[date],
      minPaise: paise(min),
      maxPaise: paise(max),
      modalPaise: paise(modal),
      previous: previousModal ? { date: words[previousDate], modalPaise: paise(previousModal) } : null,
    }),
  );
}
