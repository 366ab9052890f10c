import { addressLines } from '@haatbaat/domain/orders/address.js';
import { addressSchema } from '@haatbaat/domain/orders/schemas.js';
import { useState } from 'react';
import { DeliveryPromise } from '../../components/DeliveryPromise.jsx';
import { Button, PlaceFields, Section, Stack, Text, TextField } from '../../components/index.js';
import { useT } from '../../i18n/language.js';

export function AddressText({ address }) {
  const [name, ...rest] = addressLines(useT(), address);
  return (
    <Stack gap="none">
      <Text bold>{name}</Text>
      <Text color="body">{rest.join('\n')}</Text>
    </Stack>
  );
}

/** What the profile cannot fill in comes first. */
function AddressFields({ form }) {
  const t = useT();
  const field = (name) => form.field(`address.${name}`);
  return (
    <>
      <TextField
        label={t('orders.address.pin')}
        icon="mail-outline"
        inputMode="numeric"
        autoComplete="postal-code"
        {...field('pin')}
      />
      <TextField
        label={t('orders.address.landmark')}
        icon="flag-outline"
        hint={t('orders.address.landmarkHint')}
        {...field('landmark')}
      />
      <TextField
        label={t('common.village')}
        icon="home-outline"
        autoCapitalize="words"
        {...field('village')}
      />
      <PlaceFields form={form} prefix="address." />
      <TextField
        label={t('orders.address.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        {...field('name')}
      />
      <TextField
        label={t('common.mobile')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        {...field('mobile')}
      />
    </>
  );
}

/** The `address` of a form. A complete one is shown as text until the member wants to change it. */
export function AddressSection({ form }) {
  const t = useT();
  const { address } = form.values;
  const [editing, setEditing] = useState(() => !addressSchema.isValidSync(address));
  return (
    <Section icon="location-outline" title={t('orders.address.title')}>
      {editing ? (
        <AddressFields form={form} />
      ) : (
        <>
          <AddressText address={addressSchema.cast(address)} />
          <Button
            compact
            kind="neutral"
            icon="create-outline"
            label={t('orders.address.change')}
            onPress={() => setEditing(true)}
          />
        </>
      )}
      {address.districtId ? <DeliveryPromise districtId={address.districtId} /> : null}
    </Section>
  );
}
