// What a message says once it is open. No server can check it, so each reader does.
import { MAX_QUOTE_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from './limits.js';

const ATTACHMENT_TYPES = ['voice', 'photo', 'video', 'file'];
export const CARD_TYPES = ['product', 'post', 'question', 'together'];
const MESSAGE_TYPES = ['text'].concat(ATTACHMENT_TYPES, CARD_TYPES);

const isText = (value, maxLength) => typeof value === 'string' && value.length <= maxLength;
const isId = (value) => typeof value === 'string' && /^[\w-]{1,128}$/.test(value);
const isAmount = (value) => Number.isFinite(value) && value >= 0;
const isAbsent = (value) => value === undefined || value === null;
const isAmountIfAny = (value) => isAbsent(value) || isAmount(value);

const isQuote = (quote) =>
  isId(quote.id) &&
  isId(quote.senderId) &&
  MESSAGE_TYPES.includes(quote.type) &&
  isText(quote.text, MAX_QUOTE_LENGTH);

const isCard = (card, type) =>
  card.kind === type &&
  isId(card.id) &&
  isText(card.title, MAX_TITLE_LENGTH) &&
  isAmountIfAny(card.pricePaise);

const isAttachment = (file) =>
  [file.key, file.digest, file.name, file.mimeType].every((text) => isText(text, MAX_TITLE_LENGTH)) &&
  isAmount(file.sizeBytes) &&
  [file.width, file.height, file.durationSec].every(isAmountIfAny);

/** Content is `{ text?, attachment?, card?, replyTo?, forwarded? }`; the type says which part it needs. */
export function isContent(type, content) {
  if (!content || !MESSAGE_TYPES.includes(type)) return false;
  const { text, attachment, card, replyTo } = content;
  return (
    (isAbsent(text) ? type !== 'text' : isText(text, MAX_TEXT_LENGTH) && text.trim() !== '') &&
    (ATTACHMENT_TYPES.includes(type) ? isAttachment(attachment || {}) : isAbsent(attachment)) &&
    (CARD_TYPES.includes(type) ? isCard(card || {}, type) : isAbsent(card)) &&
    (isAbsent(replyTo) || isQuote(replyTo))
  );
}
