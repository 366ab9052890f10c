import { CATEGORIES, HAZARDS, MAX_IMAGES } from '@haatbaat/domain/catalogue/product.js';
import { useT } from '../../i18n/language.js';
import {
  Fields,
  FormDialog,
  Input,
  LanguageFields,
  ManySelect,
  PicturesField,
  Section,
  Select,
} from '../kit/index.js';
import { cropOptions, wordedOptions } from '../kit/options.js';
import { useProductForm } from './useProductForm.js';

export function ProductDialog({ product, onClose }) {
  const t = useT();
  const { form, pictures } = useProductForm(product, onClose);
  const input = (name, label, props) => <Input label={t(label)} {...props} {...form.field(name)} />;
  const texts = [
    { name: 'name', label: t('console.fields.name') },
    { name: 'description', label: t('console.description'), rows: 2 },
    { name: 'dosageNotes', label: t('catalogue.howToUse'), rows: 2 },
  ];
  return (
    <FormDialog
      title={t(`console.actions.${product ? 'saveProduct' : 'createProduct'}`)}
      width={900}
      form={form}
      onClose={onClose}
    >
      <Fields>
        {input('sku', 'console.products.sku', { autoFocus: !product, disabled: Boolean(product) })}
        <Select
          label={t('catalogue.category')}
          options={wordedOptions(t, 'catalogue.categories', CATEGORIES)}
          {...form.field('category')}
        />
        {input('brand', 'console.products.brand')}
        {input('packSize', 'catalogue.packSizes', { placeholder: '45 kg' })}
      </Fields>
      <Fields>
        {input('mrpPaise', 'catalogue.mrp', { placeholder: '₹' })}
        {input('pricePaise', 'console.products.price', { placeholder: '₹' })}
        {input('stock', 'console.products.stock', { disabled: Boolean(product) })}
        {input('dosePerAcre', 'console.products.dose')}
      </Fields>
      <LanguageFields form={form} fields={texts} autoFocus={Boolean(product)} />
      <PicturesField withThumbnails label={t('console.pictures')} max={MAX_IMAGES} {...pictures} />
      <ManySelect label={t('catalogue.forCrops')} options={cropOptions(t)} {...form.field('crops')} />
      <Section title={t('console.products.label')}>
        <Fields>
          {input('ingredient', 'catalogue.facts.ingredient')}
          {input('manufacturer', 'catalogue.facts.manufacturer')}
          {input('registration', 'catalogue.facts.registration')}
        </Fields>
        <Fields>
          <Select
            label={t('console.products.hazard')}
            noneLabel={t('console.none')}
            options={wordedOptions(t, 'catalogue.hazards', HAZARDS)}
            value={form.values.hazard}
            onChange={(hazard) => form.set({ hazard: hazard || null })}
          />
          {input('waitingDays', 'console.products.waitingDays')}
        </Fields>
      </Section>
    </FormDialog>
  );
}
