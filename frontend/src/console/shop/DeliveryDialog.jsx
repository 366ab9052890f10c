import { shopSchema } from '@haatbaat/domain/orders/shop.js';
import { districtName } from '@haatbaat/domain/places/index.js';
import { useState } from 'react';
import { Row, Stack, Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { useSendForm } from '../hooks/useSendForm.js';
import {
  Action,
  Checkbox,
  Fields,
  FormDialog,
  IconAction,
  Input,
  Picker,
  Section,
  Select,
} from '../kit/index.js';
import { districtOptions, stateOptions } from '../kit/options.js';

function Districts({ form }) {
  const t = useT();
  const [stateId, setStateId] = useState('');
  const { value: listed, onChange } = form.field('delivery.districts');
  const unlisted = districtOptions(t, stateId).filter(({ value }) =>
    listed.every(({ districtId }) => districtId !== value),
  );
  const add = (ids) =>
    onChange([...ids.map((districtId) => ({ districtId, days: form.values.delivery.days })), ...listed]);
  return (
    <>
      <Row align="flex-end">
        <Select
          grow
          label={t('common.state')}
          options={stateOptions(t)}
          value={stateId}
          onChange={setStateId}
        />
        <Picker
          grow
          label={t('common.district')}
          options={unlisted}
          disabled={unlisted.length === 0}
          onPick={(id) => add([id])}
        />
        <Action
          icon="add"
          label={t('console.allDistricts')}
          disabled={unlisted.length === 0}
          onPress={() => add(unlisted.map(({ value }) => value))}
        />
      </Row>
      {listed.map((district, index) => {
        const name = districtName(t, district.districtId);
        return (
          <Row key={district.districtId}>
            <Stack grow>
              <Text variant="caption">{name}</Text>
            </Stack>
            <Input
              hideLabel
              label={`${t('console.shop.days')}: ${name}`}
              width={120}
              {...form.field(`delivery.districts[${index}].days`)}
            />
            <IconAction
              icon="close"
              label={`${t('common.remove')}: ${name}`}
              onPress={() => onChange(listed.filter((other) => other !== district))}
            />
          </Row>
        );
      })}
    </>
  );
}

export function DeliveryDialog({ shop: { delivery, maxOpenCashOrders }, onClose }) {
  const t = useT();
  const form = useSendForm('saveShop', {
    schema: shopSchema,
    initialValues: { delivery, maxOpenCashOrders },
    onDone: onClose,
  });
  return (
    <FormDialog title={t('console.shop.delivery.title')} width={680} form={form} onClose={onClose}>
      <Fields>
        <Input autoFocus label={t('console.shop.days')} {...form.field('delivery.days')} />
        <Input label={t('console.shop.cashOrders')} {...form.field('maxOpenCashOrders')} />
      </Fields>
      <Section title={t('console.shop.listed')}>
        <Checkbox label={t('console.shop.onlyListed')} {...form.field('delivery.onlyListed')} />
        <Districts form={form} />
      </Section>
    </FormDialog>
  );
}
