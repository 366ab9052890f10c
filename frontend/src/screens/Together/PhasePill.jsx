import { formatMoment } from '@haatbaat/domain/dates.js';
import { phaseOf } from '@haatbaat/domain/together/rules.js';
import { Pill } from '../../components/index.js';
import { useNow } from '../../hooks/useNow.js';
import { useT } from '../../i18n/language.js';

const TONES = { open: 'good', closed: 'warn', placed: 'info', lapsed: 'neutral', cancelled: 'danger' };

export function PhasePill({ shared }) {
  const t = useT();
  const now = useNow();
  const phase = phaseOf(shared, now);
  return (
    <Pill
      dot
      tone={TONES[phase]}
      label={t(`together.phases.${phase}`, { time: formatMoment(t, shared.closesAt, now) })}
    />
  );
}
