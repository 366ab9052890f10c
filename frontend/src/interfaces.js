// What a deployer's adapters must do in the app. Without an adapter its feature is off and says so.
// `getToken()` gives the member's Firebase ID token, for the adapter's own server to verify.
import { checkAdapters } from '@haatbaat/domain/adapters.js';

/**
 * @typedef {object} MediaStore
 * @property {(file: { uri: string, name: string, mimeType: string, sizeBytes: number }, kind: string, options?: { userId: string, getToken: Function, onProgress?: (fraction: number) => void, signal?: AbortSignal }) => Promise<string>} upload
 *   Gives a URL that is hard to guess. When the link fails or stalls it rejects with an error whose
 *   `code` is `network/unreachable`, and the upload waits in the queue. Any other error fails it.
 * @property {(url: string, options?: { userId: string, getToken: Function }) => Promise<void>} remove
 */

/**
 * @typedef {object} Notifier
 * @property {(member: { userId: string, getToken: Function, present: Function, onOpen: Function }) => Promise<void>} register
 *   Starts this member's pushes to this phone. For each payload the adapter shows the
 *   `{ title, body }` that `await present(payload)` gives, or nothing for null, and on a tap calls `onOpen(payload)`.
 * @property {(member: { userId: string, getToken: Function }) => Promise<void>} unregister
 */

const METHODS = { mediaStore: ['upload', 'remove'], notifier: ['register', 'unregister'] };

export const checkAppAdapters = (adapters) => checkAdapters(METHODS, adapters);
