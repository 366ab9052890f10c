import { AppError } from '@haatbaat/domain/errors.js';
import { parse } from '@haatbaat/domain/fields.js';
import { admit } from './middleware/access.js';
import { takeTurn } from './middleware/rateLimit.js';
import { routes } from './routes/index.js';

/** The one way into a route, for the app and the feature-phone pages alike. `uid` is null for a visitor. */
export async function runRoute(context, uid, name, rawInput, origin) {
  const route = routes.get(name);
  if (!route) throw new AppError('route/unknown');
  const caller = await admit(context, uid, route.access, origin);
  const input = route.input ? parse(route.input, rawInput ?? {}) : undefined;
  if (route.limit) await takeTurn(context, `${uid}_${name}`, route.limit);
  return route.run(context, caller, input);
}
