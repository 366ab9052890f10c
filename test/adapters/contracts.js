import { randomBytes, randomUUID } from 'node:crypto';
import { loadable } from '@haatbaat/domain/memberFiles.js';
import { describe, expect, test } from 'vitest';

/** What every adapter must do. `server` and `app` are the exports of the two adapters files. */
export function describeContracts({ server, app }) {
  const { env } = process;
  const member = { userId: env.CONTRACT_USER_ID, getToken: async () => env.CONTRACT_ID_TOKEN };

  describe('Sms', () => {
    const message = {
      to: env.CONTRACT_PHONE,
      templateId: env.SMS_CODE_TEMPLATE_ID,
      language: 'hi',
      variables: { code: '012345', minutes: 10 },
    };

    test('takes a registered template', () => expect(server.sms.send(message)).resolves.toBeUndefined());
    test('rejects what the gateway refuses', () =>
      expect(server.sms.send({ ...message, templateId: 'unregistered' })).rejects.toThrow());
  });

  describe('Notifier', () => {
    const payload = {
      userId: member.userId,
      kind: 'orders',
      title: 'ஆர்டர்',
      body: 'Contract test',
      link: '/orders',
    };

    test('registers twice over, and pushes with or without a phone', async () => {
      const phone = { ...member, present: async () => null, onOpen() {} };
      await app.notifier.register(phone);
      await expect(app.notifier.register(phone)).resolves.toBeUndefined();
      await expect(server.notifier.notify(member.userId, payload)).resolves.toBeUndefined();
      await app.notifier.unregister(member);
      await expect(server.notifier.notify(member.userId, payload)).resolves.toBeUndefined();
    });
  });

  describe('MediaStore', () => {
    const bytes = randomBytes(5000);
    const file = {
      uri: URL.createObjectURL(new Blob([bytes])),
      name: 'बिल 1.bin',
      mimeType: 'application/octet-stream',
      sizeBytes: bytes.length,
    };
    const upload = () => app.mediaStore.upload(file, 'file', member);
    const isThere = async (url) => (await fetch(url, { cache: 'no-store' })).ok;

    test('gives each upload its own URL, with the same bytes', async () => {
      const [first, second] = [await upload(), await upload()];
      expect(Buffer.from(await (await fetch(first)).arrayBuffer())).toEqual(bytes);
      await app.mediaStore.remove(first, member);
      expect([await isThere(first), await isThere(second)]).toEqual([false, true]);
    });

    test('gives URLs under EXPO_PUBLIC_MEDIA_URLS', async () => {
      const { settings } = await import('@haatbaat/frontend/settings.js');
      const url = await upload();
      expect(loadable(settings, url)).toBe(url);
    });

    test('removes a file only for its uploader, and can do so twice', async () => {
      const url = await upload();
      await server.mediaStore.remove(url, { userId: 'somebody-else' });
      expect(await isThere(url)).toBe(true);
      await server.mediaStore.remove(url, { userId: member.userId });
      await server.mediaStore.remove(url, { userId: member.userId });
      expect(await isThere(url)).toBe(false);
    });
  });

  describe('Payments', () => {
    function callback(change = (body) => body) {
      const { body, headers } = JSON.parse(env.CONTRACT_CALLBACK);
      return { body: Buffer.from(change(body)), headers };
    }

    test('starts a payment on a page', async () => {
      const attempt = {
        reference: randomUUID(),
        amountPaise: 64900,
        expiresAt: Date.now() + 1_800_000,
        returnUrl: 'https://app.example/orders',
        language: 'en',
      };
      expect(await server.payments.start(attempt)).toMatchObject({ url: expect.stringMatching(/^https?:/) });
    });

    test('believes no unsigned or altered callback', async () => {
      expect(await server.payments.verify({ ...callback(), headers: {} })).toBeNull();
      expect(await server.payments.verify(callback((body) => body.replace(/\d/, '$&1')))).toBeNull();
    });

    test('reads a paid callback, and takes a repeat of its refund', async () => {
      const paid = await server.payments.verify(callback());
      expect(paid).toEqual({
        outcome: 'paid',
        reference: expect.any(String),
        paymentRef: expect.any(String),
        amountPaise: expect.any(Number),
      });
      const refund = {
        refundId: `contract-${paid.paymentRef}`,
        paymentRef: paid.paymentRef,
        amountPaise: paid.amountPaise,
      };
      await server.payments.refund(refund);
      expect(await server.payments.refund(refund)).toEqual({ done: expect.any(Boolean) });
    });

    test('rejects the refund of a payment that was never made', () =>
      expect(
        server.payments.refund({ refundId: randomUUID(), paymentRef: 'unknown', amountPaise: 100 }),
      ).rejects.toThrow());
  });
}
