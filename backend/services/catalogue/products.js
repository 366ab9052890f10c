// What an operator does to one product.
import { productIdOf, productSchema } from '@haatbaat/domain/catalogue/product.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { parse } from '@haatbaat/domain/fields.js';
import { createdFirst } from '../store/conflicts.js';
import { changeMark } from './stockFields.js';

export async function createProduct({ db, now }, { stock = 0, ...fields }) {
  const product = { ...parse(productSchema, fields), stock };
  const id = productIdOf(product.sku);
  const write = db.doc(`products/${id}`).create({ ...product, createdAt: new Date(now()), ...changeMark() });
  if (!(await createdFirst(write))) throw new AppError('product/sku-taken', { field: 'sku' });
  return { id, ...product };
}
