// Every route is served from one address. On 2G that means one warm instance, one connection and,
// in a browser, one preflight. Replies are compressed, which a callable Function's are not.
import { randomBytes } from 'node:crypto';
import { AppError } from '@haatbaat/domain/errors.js';
import { SPEED_SAMPLE_BYTES } from '@haatbaat/domain/network.js';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { identify } from './middleware/identity.js';
import { runRoute } from './runRoute.js';
import { tagOf } from './services/store/tagOf.js';

const STATUS_OF = {
  'access/signed-out': 401,
  'access/denied': 403,
  'access/suspended': 403,
  'route/unknown': 404,
  'rate/limited': 429,
  'server/failed': 500,
  'server/busy': 503,
};

export function createApi(context) {
  const api = express().disable('x-powered-by').disable('etag');
  api.use(cors({ maxAge: 86400 }), compression({ threshold: 300 }));

  // The app times these two to learn whether the link is back, and how fast it is.
  api.get('/ping', (_, response) => response.status(204).end());
  api.get('/speed', (_, response) =>
    response.set('Cache-Control', 'no-store, no-transform').send(randomBytes(SPEED_SAMPLE_BYTES)),
  );

  api.post('/', async (request, response) => {
    const { route, input, have } = request.body ?? {};
    try {
      const uid = await identify(context, request.get('Authorization'));
      const result = (await runRoute(context, uid, route, input)) ?? null;
      const tag = tagOf(result);
      // `have` is the tag of the copy on the phone: an unchanged result is not sent again.
      response.json({ now: context.now(), tag, ...(tag !== have && { result }) });
    } catch (error) {
      const expected = error instanceof AppError;
      if (!expected) context.log.error(`Route ${route} failed`, error);
      const { code, values } = expected ? error : new AppError('server/failed');
      response.status(STATUS_OF[code] ?? 400).json({ now: context.now(), error: { code, values } });
    }
  });
  return api;
}
