// What a deployer's adapters must do. Without an adapter its feature is off and says so.
import { checkAdapters } from '@haatbaat/domain/adapters.js';

/**
 * @typedef {object} Sms
 * @property {(message: { to: string, templateId: string, language: string, variables: object }) => Promise<void>} send
 *   `to` is ten digits. Indian operators deliver only registered templates, so there is no free
 *   text. Rejects when the gateway did not take the message.
 */

/**
 * @typedef {object} Mailer
 * @property {(mail: { to: string[], subject: string, text: string }) => Promise<void>} send
 */

/**
 * @typedef {object} Notifier The server's half; the app's half has `register()`.
 * @property {(userId: string, payload: { userId: string, kind: string, title: string, body: string, link: string }) => Promise<void>} notify
 */

/**
 * @typedef {object} MediaStore The server's half; the app's half has `upload(file, kind)`.
 * @property {(url: string, options: { userId: string }) => Promise<void>} remove
 *   Removes the file only if `userId` uploaded it, since a member can put any URL in a document.
 *   Resolves also when there was nothing to remove.
 */

/**
 * @typedef {object} Payments
 * @property {(attempt: { reference: string, amountPaise: number, expiresAt: number, returnUrl: string, language: string }) => Promise<{ url: string }>} start
 *   `url` is the gateway's page, which sends the member on to `returnUrl`. Money that comes after
 *   `expiresAt` (epoch milliseconds) is refunded, so close the page then if the gateway can.
 * @property {(callback: { body: Buffer, headers: object }) => Promise<{ outcome: string, reference: string, paymentRef: string, amountPaise: number } | null>} verify
 *   Null unless the signature is the gateway's. `outcome` is `paid` once the money is captured, or
 *   `failed`; any other is acknowledged and ignored. `paymentRef` is the gateway's id for the
 *   payment, and `amountPaise` what it really took.
 * @property {(refund: { refundId: string, paymentRef: string, amountPaise: number }) => Promise<{ done: boolean }>} refund
 *   Must pay one `refundId` only once: it is called again, with the same id, until it gives
 *   `done: true`. Rejects when the gateway refuses.
 */

const METHODS = {
  sms: ['send'],
  mailer: ['send'],
  notifier: ['notify'],
  payments: ['start', 'verify', 'refund'],
  mediaStore: ['remove'],
};

export const checkServerAdapters = (adapters) => checkAdapters(METHODS, adapters);
