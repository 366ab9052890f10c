// `npm run test:adapters`: the contracts, on the deployer's own adapters.
import { describeContracts } from './contracts.js';

process.loadEnvFile('backend/.env');
process.loadEnvFile('frontend/.env');

describeContracts({
  server: await import('@haatbaat/backend/adapters.js'),
  app: await import('@haatbaat/frontend/adapters.js'),
});
