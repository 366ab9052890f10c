import { newProductSchema, productSchema } from '@haatbaat/domain/catalogue/product.js';
import { fault } from '@haatbaat/domain/fields.js';
import { parseRupees } from '@haatbaat/domain/money.js';
import { useState } from 'react';
import { useSendForm } from '../hooks/useSendForm.js';

const AMOUNTS = ['mrpPaise', 'pricePaise'];
const eachAmount = (valueOf) => Object.fromEntries(AMOUNTS.map((name) => [name, valueOf(name)]));

function toPaise(_, typed = '') {
  const paise = parseRupees(typed);
  return productSchema.fields.mrpPaise.isValidSync(paise) ? paise : NaN;
}

/** The same rules, with the amounts typed in rupees. */
const inRupees = (schema) =>
  schema.shape(eachAmount((name) => schema.fields[name].transform(toPaise).typeError(fault('money/amount'))));

const [EDITED, NEW] = [productSchema, newProductSchema].map(inRupees);

/** Gives the `form`, and the props of its `pictures` field, which also keeps the first picture's thumbnail. */
export function useProductForm(product, onDone) {
  const [thumbnails, setThumbnails] = useState(product ? { [product.images[0]]: product.thumbnail } : {});
  const form = useSendForm(product ? 'saveProduct' : 'createProduct', {
    schema: product ? EDITED : NEW,
    initialValues: product
      ? { ...product, ...eachAmount((name) => String(product[name] / 100)) }
      : { images: [], stock: 0 },
    toInput: (values) => ({ ...values, thumbnail: thumbnails[values.images[0]] }),
    onDone,
  });

  function onChange(images, added) {
    setThumbnails({ ...thumbnails, ...added });
    form.set({ images });
  }
  return { form, pictures: { ...form.field('images'), onChange } };
}
