import {
  adjustmentSchema,
  MAX_STEP_PRODUCTS,
  newProductSchema,
  productSchema,
} from '@haatbaat/domain/catalogue/product.js';
import { pageSchema, PRODUCT_VIEWS, searchText } from '@haatbaat/domain/console/lists.js';
import { choice, documentId } from '@haatbaat/domain/fields.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { array, mixed, object } from 'yup';
import {
  createProduct,
  listProducts,
  saveProduct,
  setProductActive,
} from '../../services/catalogue/products.js';
import { publishProducts } from '../../services/catalogue/publishProducts.js';
import { adjustStock } from '../../services/catalogue/stock.js';
import { findProducts, readWholeProduct } from '../../services/console/products.js';
import { action, importStep, lookup, previewStep } from './kinds.js';

const oneProduct = object({ productId: documentId() });

// A row holds only what its file gave, so a schema's defaults must not touch it. The service checks it.
const productStep = array(mixed().required()).required().max(MAX_STEP_PRODUCTS);

const describeProduct = ({ sku, name, pricePaise }) => ({
  subject: sku,
  note: `${name.en}, ${formatRupees(pricePaise)}`,
});

const sale = (active) =>
  action(
    oneProduct,
    (context, input) => setProductActive(context, { ...input, active }),
    ({ productId }) => ({ subject: productId }),
  );

export default {
  products: lookup(pageSchema({ view: choice(PRODUCT_VIEWS), search: searchText() }), findProducts),
  product: lookup(oneProduct, readWholeProduct),
  allProducts: lookup(pageSchema(), async (context, input) => {
    const { products, next } = await listProducts(context, input);
    return { items: products, next };
  }),

  createProduct: action(newProductSchema, createProduct, describeProduct),
  saveProduct: action(productSchema, saveProduct, describeProduct),
  retireProduct: sale(false),
  sellAgain: sale(true),
  adjustStock: action(
    adjustmentSchema,
    (context, input, { uid }) => adjustStock(context, uid, input),
    ({ productId, delta, reason }) => ({ subject: productId, note: `${delta}: ${reason}` }),
  ),

  previewProducts: previewStep(productStep, (context, rows) =>
    publishProducts(context, rows, { dryRun: true }),
  ),
  publishProducts: importStep(productStep, publishProducts),
};
