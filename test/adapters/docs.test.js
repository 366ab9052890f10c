import { afterAll } from 'vitest';
import { describeContracts } from './contracts.js';
import { startExampleVendor } from './exampleVendor.js';
import { adapterCodeFromDocs } from './fromDocs.js';

const vendor = await startExampleVendor();
afterAll(vendor.stop);
Object.assign(process.env, vendor.settings, vendor.contractSettings);

const load = (side) =>
  import(`data:text/javascript;base64,${Buffer.from(adapterCodeFromDocs(side)).toString('base64')}`);
const { mediaStore, createNotifier } = await load('frontend');
const notifier = createNotifier({ token: async () => 'phone-1', onData() {}, onTap() {} });

describeContracts({ server: await load('backend'), app: { mediaStore, notifier } });
