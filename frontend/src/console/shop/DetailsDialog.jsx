import { shopSchema } from '@haatbaat/domain/orders/shop.js';
import { useT } from '../../i18n/language.js';
import { useSendForm } from '../hooks/useSendForm.js';
import { FormDialog, Input } from '../kit/index.js';

export const DETAIL_FIELDS = {
  seller: ['name', 'address', 'licence', 'gstin'],
  grievance: ['name', 'phone', 'email'],
};

export function DetailsDialog({ shop, part, onClose }) {
  const t = useT();
  const form = useSendForm('saveShop', {
    schema: shopSchema,
    initialValues: { [part]: shop[part] ?? {} },
    onDone: onClose,
  });
  return (
    <FormDialog title={t(`console.shop.${part}.title`)} form={form} onClose={onClose}>
      {DETAIL_FIELDS[part].map((field, index) => (
        <Input
          key={field}
          autoFocus={index === 0}
          label={t(`console.fields.${field}`)}
          {...form.field(`${part}.${field}`)}
        />
      ))}
    </FormDialog>
  );
}
