import { formatDay } from '@haatbaat/domain/dates.js';
import { isOld } from '@haatbaat/domain/prices/board.js';
import {
  changeInWords,
  formatPrice,
  kindOf,
  quoteInWords,
  rangeInWords,
} from '@haatbaat/domain/prices/words.js';
import { StyleSheet } from 'react-native';
import { Icon, Pill, Row, Stack, Text, Touchable } from '../../components/index.js';
import { colors, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { ChangeAmount } from './Change.jsx';

export function QuoteDate({ quote, view: { today } }) {
  const t = useT();
  const day = formatDay(t, quote.date, today);
  if (isOld(quote, today))
    return <Pill tone="warn" icon="time-outline" label={`${t('prices.old')} · ${day}`} />;
  return (
    <Text variant="caption" color="secondary">
      {day}
    </Text>
  );
}

/** One market's quote, from edge to edge of its card. */
export function QuoteRow({ quote, view, rank, selected, onPress }) {
  const t = useT();
  const old = isOld(quote, view.today);
  const range = rangeInWords(t, quote, view);
  const spoken = [
    quoteInWords(t, quote, view),
    old && t('prices.old'),
    kindOf(quote),
    changeInWords(t, quote, view),
    range,
  ];
  return (
    <Touchable
      label={spoken.filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      <Stack grow gap="none">
        <Row wrap spread gap="none" align="baseline" style={styles.line}>
          <Text bold>{rank ? `${rank}. ${quote.market}` : quote.market}</Text>
          <Text variant="price" color={old ? 'body' : 'green'} style={styles.end}>
            {formatPrice(quote.modalPaise, view.unit)}
            <Text variant="caption" color="secondary">
              {t(`prices.per.${view.unit}`)}
            </Text>
          </Text>
        </Row>
        <Row spread>
          <QuoteDate quote={quote} view={view} />
          <ChangeAmount quote={quote} view={view} />
        </Row>
        <Row wrap spread gap="none" style={styles.line}>
          <Text variant="caption" color="body">
            {range}
          </Text>
          <Text variant="caption" color="secondary">
            {kindOf(quote)}
          </Text>
        </Row>
      </Stack>
      <Icon name="chevron-forward" size={16} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  selected: { backgroundColor: colors.wash },
  line: { columnGap: space.sm },
  end: { marginLeft: 'auto' },
});
