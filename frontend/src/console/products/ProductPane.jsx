import { adjustmentSchema, LABEL_FACTS, TRANSLATED_FIELDS } from '@haatbaat/domain/catalogue/product.js';
import { formatPack } from '@haatbaat/domain/catalogue/quantity.js';
import { inLanguage } from '@haatbaat/domain/languages.js';
import { formatRupees, groupDigits } from '@haatbaat/domain/money.js';
import { Notice, Pill, Row, Stack } from '../../components/index.js';
import { ProductPicture } from '../../components/ProductPicture.jsx';
import { useT } from '../../i18n/language.js';
import { useMoment } from '../hooks/useMoment.js';
import { useNewId } from '../hooks/useNewId.js';
import { useSendForm } from '../hooks/useSendForm.js';
import { useLookup } from '../hooks/useServer.js';
import { Action, Cell, Fact, FormDialog, Input, Loaded, Pane, Section, SendAction } from '../kit/index.js';
import { missingLanguagesText } from '../kit/Languages.jsx';
import { ProductDialog } from './ProductDialog.jsx';

function StockDialog({ product, onClose }) {
  const t = useT();
  const form = useSendForm('adjustStock', {
    schema: adjustmentSchema,
    initialValues: { id: useNewId(), productId: product.id },
    onDone: onClose,
  });
  return (
    <FormDialog title={`${t('console.actions.adjustStock')}: ${product.sku}`} form={form} onClose={onClose}>
      <Fact bold label={t('console.products.stock')} value={groupDigits(product.stock)} />
      <Input
        autoFocus
        label={t('console.products.delta')}
        hint={t('console.products.deltaHint')}
        {...form.field('delta')}
      />
      <Input label={t('console.reason')} {...form.field('reason')} />
    </FormDialog>
  );
}

function Details({ product }) {
  const [t, moment] = [useT(), useMoment()];
  const { name, brand, packSize, images, thumbnail, adjustments } = product;
  const missing = missingLanguagesText(
    t,
    TRANSLATED_FIELDS.map((field) => product[field]),
  );
  return (
    <>
      <Cell
        bold
        lines={0}
        picture={<ProductPicture uri={thumbnail || images[0]} category={product.category} size={72} />}
        text={inLanguage(name, t.language)}
        hint={[brand, formatPack(t, packSize)].filter(Boolean).join(' · ')}
      />
      {missing && <Notice tone="warn" text={missing} />}
      <Stack gap="sm">
        {LABEL_FACTS.filter((fact) => product[fact]).map((fact) => (
          <Fact key={fact} label={t(`catalogue.facts.${fact}`)} value={product[fact]} />
        ))}
        <Fact label={t('catalogue.mrp')} value={formatRupees(product.mrpPaise)} />
        <Fact label={t('console.products.price')} value={formatRupees(product.pricePaise)} />
        <Fact bold label={t('console.products.stock')} value={groupDigits(product.stock)} />
      </Stack>
      {adjustments.length > 0 && (
        <Section title={t('console.history')}>
          {adjustments.map(({ id, delta, reason, stock, createdAt }) => (
            <Row key={id} align="flex-start">
              <Stack grow>
                <Cell lines={0} text={reason} hint={moment(createdAt)} />
              </Stack>
              <Cell
                end
                bold
                color={delta > 0 ? 'good' : 'danger'}
                text={delta > 0 ? `+${delta}` : delta}
                hint={`→ ${groupDigits(stock)}`}
              />
            </Row>
          ))}
        </Section>
      )}
    </>
  );
}

export function ProductPane({ productId, open, onClose }) {
  const t = useT();
  const query = useLookup('product', { productId });
  const product = query.data;
  const footer = product && (
    <>
      <Action
        kind="primary"
        icon="create-outline"
        label={t('console.edit')}
        onPress={() => open(ProductDialog, { product })}
      />
      <Action
        icon="swap-vertical"
        label={t('console.actions.adjustStock')}
        onPress={() => open(StockDialog, { product })}
      />
      <SendAction
        kind={product.active ? 'danger' : 'neutral'}
        icon="archive-outline"
        route={product.active ? 'retireProduct' : 'sellAgain'}
        input={{ productId }}
      />
    </>
  );
  const badge = product && (
    <Pill
      dot
      tone={product.active ? 'good' : 'neutral'}
      label={t(`console.products.views.${product.active ? 'onSale' : 'retired'}`)}
    />
  );
  return (
    <Pane title={product?.sku ?? productId} badge={badge} footer={footer} onClose={onClose}>
      <Loaded query={query}>{() => <Details product={product} />}</Loaded>
    </Pane>
  );
}
