import { formatDate } from '@haatbaat/domain/dates.js';
import { formatRupees, groupDigits } from '@haatbaat/domain/money.js';
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../../components/index.js';
import { colors, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { Panel, Section } from '../kit/index.js';

const FIGURES = {
  salesPaise: formatRupees,
  orders: groupDigits,
  onlinePaise: formatRupees,
  cashPaise: formatRupees,
  refundedPaise: formatRupees,
};
const LEAST_TOP_PAISE = 1000_00;

/** The next round figure, so that the scale's middle is round too. */
function roundUp(paise) {
  const step = 10 ** Math.floor(Math.log10(paise));
  return Math.ceil(paise / step) * step;
}

/** A bar a day. The figures above are the month's, or those of the day under the mouse. */
export function SalesChart({ sales }) {
  const t = useT();
  const [pointedDay, setPointedDay] = useState(null);
  const counted = sales.filter(({ day }) => !pointedDay || day === pointedDay);
  const top = roundUp(Math.max(LEAST_TOP_PAISE, ...sales.map(({ salesPaise }) => salesPaise)));
  const dateOf = (day) => formatDate(t, day, day);
  return (
    <Panel padded>
      <Section title={pointedDay ? dateOf(pointedDay) : t('console.today.month')}>
        <Row wrap gap="none" align="flex-start" style={styles.figures}>
          {Object.entries(FIGURES).map(([name, format]) => (
            <Stack key={name} gap="none">
              <Text variant="price" color={name === 'salesPaise' ? 'green' : 'text'}>
                {format(sumOf(counted, (day) => day[name]))}
              </Text>
              <Text variant="small" color="secondary">
                {t(`console.today.sales.${name}`)}
              </Text>
            </Stack>
          ))}
        </Row>
      </Section>
      <View style={styles.plot}>
        {[1, 0.5, 0].map((share) => (
          <Row key={share} aria-hidden style={[styles.level, { bottom: `${share * 100}%` }]}>
            <Text variant="small" color="secondary" style={styles.scale}>
              {formatRupees(top * share)}
            </Text>
            <View style={styles.rule} />
          </Row>
        ))}
        <Row grow gap="none" align="stretch" style={styles.days} onPointerLeave={() => setPointedDay(null)}>
          {sales.map(({ day, salesPaise }, index) => (
            <View
              key={day}
              role="img"
              aria-label={`${dateOf(day)}: ${formatRupees(salesPaise)}`}
              onPointerEnter={() => setPointedDay(day)}
              style={styles.day}
            >
              <View
                style={[
                  styles.bar,
                  day === pointedDay && styles.pointed,
                  { height: `${(salesPaise / top) * 100}%` },
                ]}
              />
              {(sales.length - 1 - index) % 5 === 0 && (
                <Text center variant="small" color="secondary" style={styles.date}>
                  {dateOf(day)}
                </Text>
              )}
            </View>
          ))}
        </Row>
      </View>
    </Panel>
  );
}

const SCALE_WIDTH = 72;

const styles = StyleSheet.create({
  figures: { columnGap: 2 * space.xl },
  plot: { height: 270, marginTop: space.md, marginBottom: space.xl },
  level: { position: 'absolute', left: 0, right: 0, height: 0 },
  scale: { width: SCALE_WIDTH - space.sm, textAlign: 'right' },
  rule: { flex: 1, height: 1, backgroundColor: colors.rule },
  days: { marginLeft: SCALE_WIDTH },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '64%', borderTopLeftRadius: 4, borderTopRightRadius: 4, backgroundColor: colors.green },
  pointed: { backgroundColor: colors.forest },
  date: { position: 'absolute', bottom: -space.xl, width: 70 },
});
