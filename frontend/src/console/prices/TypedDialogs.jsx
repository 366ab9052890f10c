import { PRICE_COLUMNS } from '@haatbaat/domain/imports/priceRow.js';
import { readTypedPrice } from '@haatbaat/domain/imports/prices.js';
import { readTypedForecast, WEATHER_COLUMNS } from '@haatbaat/domain/imports/weather.js';
import { Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { Checkbox, Fields, FormDialog, Input } from '../kit/index.js';
import { useTypedRow } from './useTypedRow.js';

const rupees = (paise) => paise && paise / 100;

const typedQuote = ({ market, commodity, variety, grade, date, minPaise, maxPaise, modalPaise }) => ({
  ...{ market, commodity, variety, grade, date },
  ...{ min: rupees(minPaise), max: rupees(maxPaise), modal: rupees(modalPaise) },
});

export function PriceDialog({ districtId, row, onClose }) {
  const t = useT();
  const form = useTypedRow({
    route: 'publishPrices',
    columns: PRICE_COLUMNS,
    read: readTypedPrice,
    districtId,
    values: row ? typedQuote(row) : {},
    onDone: onClose,
  });
  // With another name it would be a new quote, and the wrong one would stay.
  const name = (field, label) => (
    <Input
      autoFocus={!row && field === 'market'}
      label={t(label)}
      disabled={Boolean(row)}
      {...form.field(field)}
    />
  );
  return (
    <FormDialog
      title={t(row ? 'console.edit' : 'console.prices.type.prices')}
      width={680}
      form={form}
      submit={{ label: t('console.publish') }}
      onClose={onClose}
    >
      <Fields>
        {name('market', 'prices.market')}
        {name('commodity', 'prices.commodity')}
      </Fields>
      <Fields>
        {name('variety', 'console.prices.fields.variety')}
        {name('grade', 'console.prices.fields.grade')}
        <Input type="date" label={t('console.date')} {...form.field('date')} />
      </Fields>
      <Fields>
        {['min', 'max', 'modal'].map((field) => (
          <Input
            key={field}
            inputMode="decimal"
            autoFocus={Boolean(row) && field === 'modal'}
            label={t(`console.prices.fields.${field}`)}
            {...form.field(field)}
          />
        ))}
      </Fields>
      <Text variant="caption" color="secondary">
        {t('console.prices.typeHint')}
      </Text>
      {(form.error?.values?.code === 'doubtful' || form.values.accepted) && (
        <Checkbox label={t('console.prices.accept')} {...form.field('accepted')} />
      )}
    </FormDialog>
  );
}

export function ForecastDialog({ districtId, row, onClose }) {
  const t = useT();
  const form = useTypedRow({
    route: 'publishWeather',
    columns: WEATHER_COLUMNS,
    read: readTypedForecast,
    districtId,
    values: row
      ? { date: row.date, summary: row.summary, min: row.minC, max: row.maxC, rain: row.rainMm }
      : {},
    onDone: onClose,
  });
  const input = (field, label, props) => (
    <Input label={t(`console.prices.fields.${label}`)} {...props} {...form.field(field)} />
  );
  return (
    <FormDialog
      title={t(row ? 'console.edit' : 'console.prices.type.weather')}
      width={680}
      form={form}
      submit={{ label: t('console.publish') }}
      onClose={onClose}
    >
      <Fields>
        <Input autoFocus type="date" label={t('console.date')} {...form.field('date')} />
        {input('min', 'minC')}
        {input('max', 'maxC')}
        {input('rain', 'rainMm')}
      </Fields>
      {input('summary', 'summary', { hint: t('console.prices.summaryHint') })}
    </FormDialog>
  );
}
