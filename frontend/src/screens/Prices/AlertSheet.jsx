import { commodityName } from '@haatbaat/domain/crops/commodities.js';
import { alertFormSchema, DIRECTIONS } from '@haatbaat/domain/prices/alerts.js';
import { inUnit, perQuintal } from '@haatbaat/domain/prices/units.js';
import {
  Button,
  Chip,
  ErrorNotice,
  Field,
  Row,
  SavedView,
  Sheet,
  Text,
  TextField,
} from '../../components/index.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../i18n/language.js';

export const DIRECTION_ICONS = { above: 'trending-up', below: 'trending-down' };
const RUPEE = '₹';

function AlertForm({
  subject: { districtId, market, commodity, direction = 'above', targetPaise },
  unit,
  alerts,
  onDone,
}) {
  const t = useT();
  const form = useForm({
    schema: alertFormSchema,
    initialValues: { direction, amount: targetPaise ? String(inUnit(targetPaise, unit) / 100) : '' },
    async onSubmit(values) {
      await alerts.set({
        districtId,
        market,
        commodity,
        direction: values.direction,
        targetPaise: perQuintal(values.amount, unit),
      });
      onDone();
    },
  });
  return (
    <>
      <Field label={t('prices.alerts.when')}>
        <Row wrap role="radiogroup">
          {DIRECTIONS.map((way) => (
            <Chip
              key={way}
              icon={DIRECTION_ICONS[way]}
              label={t(`prices.alerts.directions.${way}`)}
              selected={form.values.direction === way}
              onPress={() => form.set({ direction: way })}
            />
          ))}
        </Row>
      </Field>
      <TextField
        label={t('prices.alerts.amount')}
        hint={t('prices.alerts.once')}
        inputMode="decimal"
        before={<Text bold>{RUPEE}</Text>}
        after={<Text color="secondary">{t(`prices.per.${unit}`)}</Text>}
        onSubmitEditing={form.submit}
        {...form.field('amount')}
      />
      <ErrorNotice error={form.error} />
      <Button icon="checkmark" label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** Sets the alert for a `subject`: an alert, or just a `{ districtId, market, commodity }`. */
export function AlertSheet({ subject, unit, alerts, onClose }) {
  const t = useT();
  return (
    <Sheet visible title={`${commodityName(t, subject.commodity)}, ${subject.market}`} onClose={onClose}>
      {/* A free slot can be picked only once the member's alerts are known. */}
      <SavedView saved={alerts.saved}>
        {() => <AlertForm subject={subject} unit={unit} alerts={alerts} onDone={onClose} />}
      </SavedView>
    </Sheet>
  );
}
