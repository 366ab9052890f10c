import { PAY_METHODS, STATUSES } from '@haatbaat/domain/orders/status.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../components/index.js';
import { colors, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { Input, Select } from '../kit/index.js';
import { wordedOptions } from '../kit/options.js';
import { OrderButtons } from './OrderButtons.jsx';
import { PAGE_SIZES } from './useOrders.js';

const DASH = '–';

/** A browser reports the year 0002 while 2026 is being typed, so only a whole date is passed on. */
function DayFilter({ value, onChange, ...input }) {
  const [typed, setTyped] = useState(value);
  function type(day) {
    setTyped(day);
    if (/^(20\d\d-|$)/.test(day)) onChange(day);
  }
  return <Input type="date" width={140} title={input.label} value={typed} onChange={type} {...input} />;
}

export function FilterBar({ params, set, tab }) {
  const t = useT();
  // A search looks past the filters.
  const filter = (name, label) => ({
    hideLabel: true,
    label: t(label),
    disabled: Boolean(params.search),
    value: params[name],
    onChange: (value) => set({ [name]: value }),
  });
  const statuses = STATUSES.map((value) => ({ value, label: t(`orders.steps.${value}.title`) }));
  const sizes = PAGE_SIZES.map((value) => ({
    value,
    label: t('console.imports.rows', { count: Number(value) }),
  }));
  return (
    <Row wrap style={styles.bar}>
      {tab === 'all' && (
        <Select
          noneLabel={t('console.orders.anyStatus')}
          options={statuses}
          {...filter('status', 'console.status')}
        />
      )}
      <Select
        noneLabel={t('console.orders.anyPayment')}
        options={wordedOptions(t, 'console.orders.pay', PAY_METHODS)}
        {...filter('payMethod', 'orders.pay.title')}
      />
      <DayFilter {...filter('from', 'console.orders.from')} />
      <Text color="secondary">{DASH}</Text>
      <DayFilter {...filter('to', 'console.orders.to')} />
      {!params.open && (
        <Row grow style={styles.end}>
          <Select options={sizes} {...filter('size', 'console.orders.pageSize')} />
        </Row>
      )}
    </Row>
  );
}

export function BulkBar({ orders, actions }) {
  const t = useT();
  return (
    <Row wrap role="toolbar" style={[styles.bar, styles.bulk]}>
      <Text bold variant="caption" color="green" style={styles.count}>
        {t('console.selected', { number: orders.length })}
      </Text>
      <OrderButtons orders={orders} actions={actions} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  bulk: { backgroundColor: colors.wash },
  count: { marginRight: space.sm },
  end: { justifyContent: 'flex-end' },
});
