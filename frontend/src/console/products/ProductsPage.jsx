import { LOW_STOCK, TRANSLATED_FIELDS } from '@haatbaat/domain/catalogue/product.js';
import { formatPack } from '@haatbaat/domain/catalogue/quantity.js';
import { PRODUCT_VIEWS } from '@haatbaat/domain/console/lists.js';
import { productsToCsv } from '@haatbaat/domain/imports/products.js';
import { inLanguage } from '@haatbaat/domain/languages.js';
import { formatRupees, groupDigits } from '@haatbaat/domain/money.js';
import { ProductPicture } from '../../components/ProductPicture.jsx';
import { useT } from '../../i18n/language.js';
import { useDialog } from '../hooks/useDialog.jsx';
import { useParams } from '../hooks/useParams.js';
import { askAllPages, useAsk, useButtonAction, usePages } from '../hooks/useServer.js';
import { downloadCsv } from '../kit/download.js';
import {
  Action,
  Cell,
  LanguageMarks,
  LinkAction,
  Page,
  PagedTable,
  Panel,
  SearchInput,
  Tabs,
} from '../kit/index.js';
import { wordedOptions } from '../kit/options.js';
import { ProductDialog } from './ProductDialog.jsx';
import { ProductPane } from './ProductPane.jsx';

const columnsFor = (t, narrow) => [
  {
    title: t('console.products.product'),
    flex: 2.4,
    draw: ({ name, sku, packSize, category, thumbnail, images }) => (
      <Cell
        bold
        picture={<ProductPicture uri={thumbnail || images[0]} category={category} size={38} />}
        text={inLanguage(name, t.language)}
        hint={`${sku} · ${formatPack(t, packSize)}`}
      />
    ),
  },
  !narrow && {
    title: t('catalogue.category'),
    draw: ({ category, brand }) => <Cell text={t(`catalogue.categories.${category}`)} hint={brand} />,
  },
  {
    title: t('console.products.price'),
    width: 120,
    end: true,
    draw: ({ pricePaise, mrpPaise }) => (
      <Cell
        end
        bold
        text={formatRupees(pricePaise)}
        hint={`${t('catalogue.mrp')} ${formatRupees(mrpPaise)}`}
      />
    ),
  },
  {
    title: t('console.products.stock'),
    width: 100,
    end: true,
    draw: ({ stock, active }) => (
      <Cell
        end
        bold={stock <= LOW_STOCK}
        color={stock <= LOW_STOCK ? 'warn' : 'text'}
        text={groupDigits(stock)}
        hint={!active && t('console.products.views.retired')}
      />
    ),
  },
  {
    title: t('console.translations'),
    width: 110,
    end: true,
    draw: (product) => <LanguageMarks texts={TRANSLATED_FIELDS.map((field) => product[field])} />,
  },
];

export function ProductsPage() {
  const t = useT();
  const ask = useAsk();
  const [{ view, search, open: openId }, set] = useParams({ view: PRODUCT_VIEWS });
  const pages = usePages('products', { view, search });
  const [dialog, open] = useDialog();
  const exporting = useButtonAction(async () =>
    downloadCsv('products', productsToCsv(await askAllPages(ask, 'allProducts'))),
  );

  const actions = (
    <>
      <SearchInput
        label={t('console.products.search')}
        width={260}
        value={search}
        onSearch={(typed) => set({ search: typed })}
      />
      <LinkAction
        icon="cloud-upload-outline"
        label={t('console.pages.imports')}
        page="imports"
        params={{ kind: 'products' }}
      />
      <Action
        icon="download-outline"
        label={t('console.exportCsv')}
        busy={exporting.busy}
        onPress={exporting.run}
      />
      <Action
        kind="primary"
        icon="add"
        label={t('console.actions.createProduct')}
        onPress={() => open(ProductDialog)}
      />
    </>
  );
  return (
    <Page
      name="products"
      actions={actions}
      pane={openId && <ProductPane productId={openId} open={open} onClose={() => set({ open: null })} />}
    >
      <Panel grow>
        <Tabs
          options={wordedOptions(t, 'console.products.views', PRODUCT_VIEWS)}
          value={search ? null : view}
          onChange={(chosen) => set({ view: chosen, search: null })}
        />
        <PagedTable
          label={t('console.pages.products')}
          pages={pages}
          columns={columnsFor(t, Boolean(openId))}
          openId={openId}
          onOpen={({ id }) => set({ open: id })}
          empty={{
            icon: 'pricetags-outline',
            title: t('console.nothingHere'),
            hint: t(view === 'onSale' && !search ? 'console.addFirst' : 'console.otherFilter'),
          }}
        />
      </Panel>
      {dialog}
    </Page>
  );
}
