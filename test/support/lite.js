// The feature-phone pages over a `testBackend`, and a browser with nothing but a cookie.
import { once } from 'node:events';
import { formTokenOf } from '@haatbaat/backend/lite/cookie.js';
import { createLite } from '@haatbaat/backend/lite/createLite.js';
import { startSession } from '@haatbaat/backend/services/lite/sessions.js';
import express from 'express';
import { afterAll, beforeAll } from 'vitest';
import { LOOPBACK } from '../../dev/frontend/addresses.js';
import { HOMES } from '../../dev/seed/members.js';
import { buildLiteAssets } from '../../scripts/buildLiteAssets.js';

function browserAt(base, cookie) {
  const browser = {
    cookie,
    token: () => formTokenOf({ secret: browser.cookie.split('.')[2] }),
    /** Follows redirects, and gives the last reply with its `text` and `address`. */
    async open(address, { headers, ...options } = {}) {
      const url = new URL(address, base);
      const response = await fetch(url, {
        ...options,
        headers: { Cookie: `__session=${browser.cookie}`, ...headers },
        redirect: 'manual',
      });
      const setCookie = response.headers.getSetCookie().at(-1);
      if (setCookie) Object.assign(browser, { setCookie, cookie: /=([^;]*)/.exec(setCookie)[1] });
      const text = await response.text();
      if (response.status === 303) return browser.open(response.headers.get('Location'));
      return {
        status: response.status,
        headers: response.headers,
        text,
        address: url.href.replace(base, ''),
      };
    },
    post: (address, fields) =>
      browser.open(address, {
        method: 'POST',
        body: new URLSearchParams({ token: browser.token(), ...fields }),
      }),
    /** A request of the chat script. It rejects with the refusal. */
    async call(name, input, token = browser.token()) {
      const headers = { 'Content-Type': 'application/json', 'X-Form-Token': token };
      const reply = await browser.open('call', {
        method: 'POST',
        headers,
        body: JSON.stringify({ name, input }),
      });
      const { result, error } = JSON.parse(reply.text);
      return error ? Promise.reject(error) : result;
    },
  };
  return browser;
}

export function testLite(context) {
  let server;
  beforeAll(async () => {
    const lite = createLite(context, { path: '/lite', loadAssets: buildLiteAssets });
    server = express()
      .use(express.json(), express.urlencoded({ extended: true }), lite)
      .listen(0, LOOPBACK);
    await once(server, 'listening');
  });
  afterAll(() => void server.close());

  const browserWith = (...fields) =>
    browserAt(`http://${LOOPBACK}:${server.address().port}/lite/`, fields.join('.'));
  return {
    visitor: () => browserWith('en', HOMES.en.districtId),
    signedIn: async ({ uid, language = 'en', districtId = HOMES.en.districtId }) =>
      browserWith(language, districtId, await startSession(context, uid), uid),
  };
}
