// What the chat script may send. A field that is not named here is refused, so none can carry plain text.
import { isPublicKey } from '@haatbaat/domain/chat/device.js';
import { DEVICES_PER_NEED, MAX_CIPHER_TEXT_LENGTH } from '@haatbaat/domain/chat/limits.js';
import { kid, memberId } from '@haatbaat/domain/chat/schemas.js';
import { documentId } from '@haatbaat/domain/fields.js';
import { array, number, object, string } from 'yup';

const exactly = (fields) => object(fields).strict().noUnknown().default(undefined);
const matching = (pattern) => string().required().matches(pattern);
const base64 = () => matching(/^[A-Za-z0-9+/=]+$/);

export const publicKey = () => string().test('key', isPublicKey);
export const messageId = () => matching(/^[A-Za-z0-9-]{1,40}$/);
export const threadCursor = () => string().matches(/^\d{1,11}\.\d{1,9}\.[A-Za-z0-9-]{1,40}$/);

export const sealedText = exactly({
  senderId: memberId(),
  senderKid: kid(),
  type: matching(/^text$/),
  keyId: matching(/^([A-Za-z0-9+/-]{24}|\d+_[\w-]{1,190})$/),
  cipherText: matching(/^[A-Za-z0-9+/=.:]+$/)
    .min(56)
    .max(MAX_CIPHER_TEXT_LENGTH),
}).required();

export const grant = exactly({
  keyId: documentId(),
  granterId: memberId(),
  granterKey: publicKey(),
  to: array(kid()).required().max(DEVICES_PER_NEED),
  wraps: array(string().defined().max(96))
    .required()
    .test('paired', (wraps, { parent }) => wraps?.length === parent.to?.length),
}).required();

export const newKey = exactly({
  record: exactly({
    epoch: number().required(),
    commitment: base64().length(44),
    earlier: base64().max(4000),
    signature: base64().length(88),
  }).required(),
  grant,
});
