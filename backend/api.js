// Every route is served from one address. On 2G that means one warm instance, one connection and,
// in a browser, one preflight. Replies are compressed, which a callable Function's are not.
import { randomBytes } from 'node:crypto';
import { AppError } from '@haatbaat/domain/errors.js';
import { MAX_CALLS_TOGETHER, SPEED_SAMPLE_BYTES } from '@haatbaat/domain/network.js';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { array, object } from 'yup';
import { identify } from './middleware/identity.js';
import { directOrigin } from './middleware/origin.js';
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

const severalCalls = array(object().required()).max(MAX_CALLS_TOGETHER).strict();

/** `have` is the tag of the copy on the phone: an unchanged result is not sent again. */
async function answer(context, { uid, ...origin }, { route, input, have }) {
  const result = (await runRoute(context, uid, route, input, origin)) ?? null;
  const tag = tagOf(result);
  return { tag, ...(tag !== have && { result }) };
}

function refusal({ log }, { route }, error) {
  const expected = error instanceof AppError;
  if (!expected) log.error(`Route ${route} failed`, error);
  const { code, values } = expected ? error : new AppError('server/failed');
  return { error: { code, values } };
}

/** Each call is admitted, limited and answered as if it had come alone. */
async function answerEach(context, caller, { calls }) {
  if (!caller.uid) throw new AppError('access/signed-out');
  if (!severalCalls.isValidSync(calls)) throw new AppError('input/invalid');
  const replyTo = (call) => answer(context, caller, call).catch((error) => refusal(context, call, error));
  return { replies: await Promise.all(calls.map(replyTo)) };
}

export function createApi(context) {
  const api = express().disable('x-powered-by').disable('etag');
  api.use(cors({ maxAge: 86400 }), compression({ threshold: 300 }));

  // The app times these two to learn whether the link is back, and how fast it is.
  api.get('/ping', (_, response) => response.set('Cache-Control', 'no-store').status(204).end());
  api.get('/speed', (_, response) =>
    response.set('Cache-Control', 'no-store, no-transform').send(randomBytes(SPEED_SAMPLE_BYTES)),
  );

  api.post('/', async (request, response) => {
    const body = request.body ?? {};
    try {
      const identity = await identify(context, request.get('Authorization'));
      const caller = { ...identity, ...directOrigin(request) };
      const reply = await (body.calls ? answerEach : answer)(context, caller, body);
      response.json({ now: context.now(), ...reply });
    } catch (error) {
      const reply = refusal(context, body, error);
      response.status(STATUS_OF[reply.error.code] ?? 400).json({ now: context.now(), ...reply });
    }
  });
  return api;
}
