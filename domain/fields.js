// The parts that schemas are made of. A form and its route check the same schema, and a failed
// check is a `{ code, values }` that either side can word in the member's language.
import * as yup from 'yup';
import { AppError } from './errors.js';
import { normalisePhone, phoneFault } from './phone.js';
import { compactDigits, toAsciiDigits } from './text/digits.js';
import { countCodePoints } from './text/length.js';

/** A yup message that carries an error code. */
export const fault =
  (code, values = {}) =>
  () => ({ code, values });

/** Applies `tidy` to text, and keeps yup from turning anything else into text. */
const typedText = (tidy) =>
  yup.string().transform((_, typed) => (typeof typed === 'string' ? tidy(typed) : typed));

// A field's maximum can cut an emoji in two, and Firestore refuses text with one half in it.
const withoutHalves = (typed) =>
  typed.replace(/[\ud800-\udbff][\udc00-\udfff]|([\ud800-\udfff])/g, (found, half) => (half ? '' : found));

/**
 * Text a member typed, trimmed. `min` counts code points; `max` counts UTF-16 units, as the
 * security rules' `size()` does. With no `min` it may be empty.
 */
export function text({ min = 0, max, multiline = false }) {
  return typedText((typed) => withoutHalves(multiline ? typed : typed.replace(/\s+/g, ' ')).trim())
    .default('')
    .test('required', fault('field/required'), (value) => min === 0 || Boolean(value))
    .max(max, fault('field/too-long', { max }))
    .test('min', fault('field/too-short', { min }), (value) => !value || countCodePoints(value) >= min);
}

export const phone = () =>
  typedText(normalisePhone)
    .required(fault('field/required'))
    .test('mobile', (value, check) => {
      const code = value && phoneFault(value);
      return !code || check.createError({ message: fault(code) });
    });

/** A code of exactly `count` digits, in any Indian script. */
export const digits = (count) =>
  typedText(compactDigits)
    .required(fault('field/required'))
    .matches(new RegExp(`^\\d{${count}}$`), {
      message: fault('field/digits', { length: count }),
      excludeEmptyString: true,
    });

export function wholeNumber({ min, max }) {
  const outOfRange = fault('field/range', { min, max });
  return yup
    .number()
    .transform((value, typed) =>
      typeof typed === 'string' && typed.trim() ? Number(toAsciiDigits(typed)) : value,
    )
    .typeError(outOfRange)
    .required(fault('field/required'))
    .integer(outOfRange)
    .min(min, outOfRange)
    .max(max, outOfRange);
}

export const choice = (allowed) =>
  yup.string().required(fault('field/choose')).oneOf(allowed, fault('field/choose'));

/** Safe as one segment of a Firestore path. */
export const documentId = () =>
  typedText((typed) => typed)
    .required()
    .matches(/^(?!__)[\w-]{1,128}$/);

/** A time in epoch milliseconds. */
export const moment = () => yup.number().required().integer().min(0).max(1e14);

export const faultOf = ({ message }) => (message?.code ? message : { code: 'input/invalid', values: {} });

/** The clean value, or an AppError that names the first field at fault. */
export function parse(schema, input) {
  try {
    return schema.validateSync(input, { stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    // yup casts before it checks, and a cast can trip over a value of the wrong type.
    if (error instanceof TypeError) throw new AppError('input/invalid', {}, { cause: error });
    if (!yup.ValidationError.isError(error)) throw error;
    const { code, values } = faultOf(error);
    throw new AppError(code, { ...values, field: error.path });
  }
}
