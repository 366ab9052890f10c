// How far an order has come: as a pill, as a row of dots, and as a dated list.
import { formatMoment } from '@haatbaat/domain/dates.js';
import { awaitsPayment, isSale, usualPath } from '@haatbaat/domain/orders/status.js';
import { statusText, stepText } from '@haatbaat/domain/orders/wording.js';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Pill, Row, Stack, Text } from '../../components/index.js';
import { colors, radius, space, tones } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { useT } from '../../i18n/language.js';

const STEPS = {
  placed: { icon: 'receipt', tone: 'good' },
  paid: { icon: 'wallet', tone: 'good' },
  packed: { icon: 'cube', tone: 'good' },
  shipped: { icon: 'bus', tone: 'good' },
  delivered: { icon: 'home', tone: 'good' },
  cash: { icon: 'cash', tone: 'good' },
  refunded: { icon: 'arrow-undo', tone: 'info' },
  payment_failed: { icon: 'alert', tone: 'danger' },
  expired: { icon: 'time', tone: 'danger' },
  cancelled: { icon: 'close', tone: 'danger' },
  returned: { icon: 'return-down-back', tone: 'warn' },
};

/** The steps still to come, or none for an order that has ended. */
function stepsAhead(order) {
  const path = usualPath(order);
  if (awaitsPayment(order)) return path.slice(1);
  return isSale(order) ? path.slice(path.indexOf(order.status) + 1) : [];
}

function toneOf(order) {
  if (order.status === 'placed' && awaitsPayment(order)) return 'warn';
  return isSale(order) && order.status !== 'delivered' ? 'info' : STEPS[order.status].tone;
}

export function StatusPill({ order }) {
  return <Pill dot tone={toneOf(order)} label={statusText(useT(), order)} />;
}

function Dot({ step, ahead }) {
  const { icon, tone } = STEPS[step];
  return (
    <View style={[styles.dot, { backgroundColor: ahead ? colors.hairline : tones[tone].ink }]}>
      <Icon name={icon} size={16} color={ahead ? 'secondary' : 'white'} />
    </View>
  );
}

export function Stepper({ order }) {
  if (!isSale(order) && !awaitsPayment(order)) return null;
  const ahead = stepsAhead(order);
  return (
    <Row aria-hidden gap="xs">
      {usualPath(order).map((step, index) => (
        <Fragment key={step}>
          {index > 0 && <View style={[styles.across, ahead.includes(step) && styles.ahead]} />}
          <Dot step={step} ahead={ahead.includes(step)} />
        </Fragment>
      ))}
    </Row>
  );
}

export function Timeline({ order }) {
  const t = useT();
  const now = useNow();
  const entries = [...order.timeline, ...stepsAhead(order).map((step) => ({ step }))];
  return (
    <View role="list" aria-label={t('orders.receipt.status')}>
      {entries.map((entry, index) => {
        const next = entries[index + 1];
        return (
          // A step's name alone, read out, would sound as if it had happened.
          <Row key={index} role="listitem" aria-hidden={!entry.at} gap="md" align="stretch">
            <Stack gap="none" align="center">
              <Dot step={entry.step} ahead={!entry.at} />
              {next && <View style={[styles.down, !next.at && styles.ahead]} />}
            </Stack>
            <Row grow spread wrap gap="none" align="baseline" style={[styles.entry, next && styles.spaced]}>
              <Text
                bold={Boolean(entry.at)}
                color={entry.at ? 'text' : 'secondary'}
                maxFontSizeMultiplier={1.4}
              >
                {stepText(t, entry)}
              </Text>
              {entry.at && (
                <Text variant="caption" color="secondary">
                  {formatMoment(t, entry.at, now)}
                </Text>
              )}
            </Row>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 30, height: 30, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  across: { flex: 1, height: 3, borderRadius: radius.pill, backgroundColor: colors.green },
  down: { flex: 1, width: 2, backgroundColor: colors.green },
  ahead: { backgroundColor: colors.rule },
  entry: { paddingTop: 3, columnGap: space.sm },
  spaced: { paddingBottom: space.lg },
});
