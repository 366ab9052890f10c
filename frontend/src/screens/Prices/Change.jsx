import { formatRupees } from '@haatbaat/domain/money.js';
import { changeInUnit } from '@haatbaat/domain/prices/units.js';
import { changeInWords } from '@haatbaat/domain/prices/words.js';
import { Icon, Pill, Row, Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';

const LOOKS = [
  { icon: 'caret-down', tone: 'danger' },
  { icon: 'reorder-two', tone: 'neutral' },
  { icon: 'caret-up', tone: 'good' },
];

function changeOf(quote, { unit }) {
  const paise = changeInUnit(quote, unit);
  return paise === null ? null : { paise, ...LOOKS[Math.sign(paise) + 1] };
}

/** Only which way the price has moved, for where there is no room for more. */
export function ChangeArrow({ quote, view }) {
  const change = changeOf(quote, view);
  return change?.paise ? <Icon name={change.icon} size={14} color={change.tone} /> : null;
}

export function ChangeAmount({ quote, view }) {
  const change = changeOf(quote, view);
  if (!change) return null;
  return (
    <Row gap="xs">
      <Icon name={change.icon} size={14} color={change.tone} />
      <Text bold variant="caption" color={change.tone}>
        {formatRupees(Math.abs(change.paise))}
      </Text>
    </Row>
  );
}

export function ChangePill({ quote, view }) {
  const t = useT();
  const change = changeOf(quote, view);
  return change && <Pill icon={change.icon} tone={change.tone} label={changeInWords(t, quote, view)} />;
}
