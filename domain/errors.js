/**
 * A refusal with a stable code and its values, such as `stock/short` with `{ left: 1 }`.
 * Clients find its wording under `errors.<code>` in the member's language.
 */
export class AppError extends Error {
  constructor(code, values = {}, options = undefined) {
    super(code, options);
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

/** No answer came, so the request may or may not have been carried out. */
export const UNREACHABLE = 'network/unreachable';

/** The member has sent too much, and the same write will be taken after `waitMs`. */
export const PAUSED = 'rate/paused';

const PASSING = new Set([UNREACHABLE, 'server/failed', 'server/busy']);

/** Whether the very same request could succeed a little later. */
export const isPassing = (error) => PASSING.has(error?.code);

export const isPermissionRefusal = ({ code }) => String(code).startsWith('permission/');

/** For `.catch()`: gives a library's failure one of our codes. */
export const rejectAs = (code) => (cause) => Promise.reject(new AppError(code, {}, { cause }));
