// What an operator does to products. None of it writes the stock of a product that exists.
import {
  MAX_PRODUCTS,
  newProductSchema,
  productIdOf,
  productSchema,
} from '@haatbaat/domain/catalogue/product.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { parse } from '@haatbaat/domain/fields.js';
import { FieldPath, GrpcStatus } from 'firebase-admin/firestore';
import { createdFirst } from '../store/conflicts.js';
import { countOf } from '../store/pages.js';
import { recordOf } from '../store/plain.js';
import { changeMark } from './stockFields.js';

const EXPORT_PAGE = 200;

export const creationMarks = ({ now }) => ({ createdAt: new Date(now()), ...changeMark() });

export async function checkRoomFor({ db }, count) {
  const stored = await countOf(db.collection('products'));
  if (stored + count > MAX_PRODUCTS) throw new AppError('product/catalogue-full', { max: MAX_PRODUCTS });
}

/** Takes the schema's fields and an opening `stock`. */
export async function createProduct(context, fields) {
  const product = parse(newProductSchema, fields);
  const id = productIdOf(product.sku);
  await checkRoomFor(context, 1);
  const write = context.db.doc(`products/${id}`).create({ ...product, ...creationMarks(context) });
  if (!(await createdFirst(write))) throw new AppError('product/sku-taken', { field: 'sku' });
  return { id, ...product };
}

async function change({ db }, id, fields) {
  try {
    await db.doc(`products/${id}`).update({ ...fields, ...changeMark() });
    return { id };
  } catch (error) {
    throw error.code === GrpcStatus.NOT_FOUND ? new AppError('item/gone') : error;
  }
}

/** Saves an edit of the product with this SKU. */
export async function saveProduct(context, fields) {
  const product = parse(productSchema, fields);
  return change(context, productIdOf(product.sku), product);
}

/** Retires a product or brings it back. None is ever deleted, because orders and chats point to it. */
export const setProductActive = (context, { productId, active }) => change(context, productId, { active });

/** Whole products in SKU order, for the export. Pass `next` back as `after` until it is null. */
export async function listProducts({ db }, { after } = {}) {
  const query = db.collection('products').orderBy(FieldPath.documentId()).limit(EXPORT_PAGE);
  const { docs } = await (after ? query.startAfter(after) : query).get();
  return { products: docs.map(recordOf), next: docs[EXPORT_PAGE - 1]?.id ?? null };
}
