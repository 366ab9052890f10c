import { audited } from '../services/console/audit.js';
import community from './console/community.js';
import data from './console/data.js';
import orders from './console/orders.js';
import people from './console/people.js';
import products from './console/products.js';
import publishing from './console/publishing.js';

const guarded = (name, { input: schema, run, describe }) => ({
  access: 'operator',
  input: schema,
  run(context, caller, input) {
    const work = () => run(context, input, caller);
    if (!describe) return work();
    return audited(
      context,
      (result) => ({ action: name, operatorId: caller.uid, ...describe(input, result) }),
      work,
    );
  },
});

export const consoleRoutes = { ...community, ...data, ...orders, ...people, ...products, ...publishing };

export default Object.fromEntries(
  Object.entries(consoleRoutes).map(([name, route]) => [name, guarded(name, route)]),
);
