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

const METHODS = { sms: ['send'], mailer: ['send'], notifier: ['notify'], mediaStore: ['remove'] };

export const checkServerAdapters = (adapters) => checkAdapters(METHODS, adapters);
