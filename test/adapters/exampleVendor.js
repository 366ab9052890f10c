// The service that the examples in docs/adapters.md talk to. A member's token is their id here.
import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';

const KEY = 'example-key';

function paidCallback() {
  const body = JSON.stringify({ status: 'captured', reference: 'order-1', id: 'payment-1', amount: 64900 });
  return { body, headers: { 'x-signature': createHmac('sha256', KEY).update(body).digest('hex') } };
}

export async function startExampleVendor() {
  const [messages, files] = [[], new Map()];
  const callerOf = (request) => request.get('Authorization').replace('Bearer ', '');
  const app = express()
    .use(express.json(), express.raw({ type: () => true }))
    .post('/sms', ({ body }, response) =>
      body.template === 'code' ? response.json(messages.push(body)) : response.sendStatus(422),
    )
    .post(['/push', '/devices', '/devices/remove'], (_, response) => response.json({}))
    .post('/payment-links', ({ body }, response) => response.json({ url: `${url}/pay/${body.reference}` }))
    .post('/refunds', ({ body }, response) =>
      body.payment === 'payment-1' ? response.json({ status: 'processed' }) : response.sendStatus(404),
    )
    .post('/files', (request, response) => {
      const address = `${url}/files/${randomUUID()}`;
      files.set(address, { owner: callerOf(request), bytes: request.body });
      response.json({ url: address });
    })
    .post('/files/remove', (request, response) => {
      const asker = callerOf(request) === KEY ? request.body.onlyIfOwner : callerOf(request);
      response.json(files.get(request.body.url)?.owner === asker && files.delete(request.body.url));
    })
    .get('/files/:id', ({ path }, response) =>
      files.has(url + path) ? response.send(files.get(url + path).bytes) : response.sendStatus(404),
    );

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return {
    messages,
    stop: () => server.close(),
    settings: {
      VENDOR_URL: url,
      VENDOR_KEY: KEY,
      EXPO_PUBLIC_VENDOR_URL: url,
      EXPO_PUBLIC_MEDIA_URLS: `${url}/files`,
      SMS_CODE_TEMPLATE_ID: 'code',
    },
    contractSettings: {
      CONTRACT_PHONE: '9876543210',
      CONTRACT_USER_ID: 'asha',
      CONTRACT_ID_TOKEN: 'asha',
      CONTRACT_CALLBACK: JSON.stringify(paidCallback()),
    },
  };
}
