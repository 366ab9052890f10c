import { AppError, UNREACHABLE } from '@haatbaat/domain/errors.js';

export async function postJson(url, body) {
  const request = {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(url, request).catch((cause) =>
    Promise.reject(new AppError(UNREACHABLE, {}, { cause })),
  );
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
}
