import { formatMoment } from '@haatbaat/domain/dates.js';
import { useNow } from '../../hooks/useNow.js';
import { useT } from '../../i18n/language.js';

/** `moment(time)` gives `4:05 pm` for today, and the day with it otherwise. */
export function useMoment() {
  const [t, now] = [useT(), useNow()];
  return (time) => formatMoment(t, time, now);
}
