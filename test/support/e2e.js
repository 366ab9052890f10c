import { test as base, expect } from '@playwright/test';
import { mediaStore, notifier } from '../../dev/backend/standIns.js';
import { emulatorContext } from '../../dev/emulatorContext.js';
import { signIn } from './app.js';
import { followWorkers } from './followWorkers.js';
import { addMember } from './members.js';
import { storeCart } from './orders.js';

export const test = base.extend({
  /** A backend context on the very data that the app sees. */
  backend: [({}, use) => use(emulatorContext({ notifier, mediaStore })), { scope: 'worker' }],

  /** `newPhone(contextOptions)` opens a fresh install. An uncaught error in it fails the test. */
  async newPhone({ browser }, use) {
    const contexts = [];
    const crashes = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await context.addInitScript(followWorkers);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack || error.message));
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },

  /** `newMember(details, contextOptions)` stores a member and signs them in: `{ uid, phone, name, page, t }`. */
  async newMember({ backend, newPhone }, use) {
    await use(async ({ cart, ...details } = {}, options) => {
      const [member, page] = await Promise.all([addMember(backend, details), newPhone(options)]);
      // Signing in fetches the cart, so one that was stored afterwards would race with that.
      if (cart) await storeCart(backend, member.uid, cart);
      return { ...member, page, t: await signIn(page, member) };
    });
  },
});

export { expect };
export * from './app.js';
export * from './inbox.js';
