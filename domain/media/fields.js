// Fields that news and media share.
import { string } from 'yup';
import { documentId, fault } from '../fields.js';
import { translations } from '../text/fields.js';

const MAX_ADDRESS_LENGTH = 1000;

export const withoutGaps = (texts) => Object.fromEntries(Object.entries(texts).filter(([, value]) => value));

export const title = () =>
  translations({ max: 150 }).test('some', fault('field/required'), (titles) =>
    Object.values(titles).some(Boolean),
  );

/** Empty, or an http or https address. */
export const webAddress = () =>
  string()
    .trim()
    .ensure()
    .max(MAX_ADDRESS_LENGTH, fault('field/too-long', { max: MAX_ADDRESS_LENGTH }))
    .matches(/^https?:\/\/[^\s/]+(\/\S*)?$/, { message: fault('media/address'), excludeEmptyString: true });

/** Left out to make a new item. */
export const optionalId = () => documentId().notRequired();
