import { AppError, UNREACHABLE } from '@haatbaat/domain/errors.js';

/** Gives up on `work(signal)` after `timeoutMs`. A lost signal ends no request by itself. */
export function withDeadline(timeoutMs, work) {
  const deadline = new AbortController();
  let timer;
  const expired = new Promise((_, reject) => {
    timer = setTimeout(() => {
      reject(new AppError(UNREACHABLE));
      deadline.abort();
    }, timeoutMs);
  });
  return Promise.race([work(deadline.signal), expired]).finally(() => clearTimeout(timer));
}
