import { AppError } from '@haatbaat/domain/errors.js';
import { faultOf } from '@haatbaat/domain/fields.js';
import { ValidationError } from 'yup';

const STATUS_OF = {
  'access/denied': 403,
  'lite/form-expired': 403,
  'item/gone': 404,
  'order/not-found': 404,
  'server/failed': 500,
};

/** Any error as `{ status, code, message, faults }`, in the visitor's words. `faults` are by field. */
export function describeFailure({ context, t }, thrown) {
  const expected = thrown instanceof AppError;
  if (!expected) context.log.error('A feature-phone request failed', thrown);
  const error = expected ? thrown : new AppError('server/failed');
  const faults = (error.values.faults ?? []).map(([field, fault]) => [field, t.error(fault)]);
  return {
    status: STATUS_OF[error.code] ?? 400,
    code: error.code,
    message: t.error(error),
    faults: Object.fromEntries(faults.reverse()),
  };
}

/** The clean value of a form. It names every field at fault at once, since each try costs seconds. */
export function readForm(schema, typed) {
  try {
    return schema.validateSync(typed, { stripUnknown: true, abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new AppError('form/faults', { faults: error.inner.map((one) => [one.path, faultOf(one)]) });
  }
}
