import { HOUR } from '../time.js';

/** In UTF-16 units. */
export const MAX_TEXT_LENGTH = 4000;
export const MAX_QUOTE_LENGTH = 120;
export const MAX_TITLE_LENGTH = 200;
export const MAX_CIPHER_TEXT_LENGTH = 40000;
export const DELETE_WINDOW = HOUR;

export const MESSAGES_A_PAGE = 20;
export const MAX_UNREAD_COUNTED = 100;

export const DEVICES_PER_NEED = 50;
/** Kept small, because the first message under a new key waits while these are wrapped. */
export const FIRST_GRANT_DEVICES = 20;
export const EARLIER_KEYS_SEALED = 10;

/** A device passes on only its newest keys. */
export const KEYS_SERVED = 10;
/** An answer costs its giver some kilobytes and seconds, so only a key's maker gives all of them. */
export const NEEDS_PER_HELPER = 4;

/** Above this many members, heads, pushes and key rotation slow down. */
export const LARGE_GROUP = 300;
/** Up to this many members, a group shows when everybody has received and read a message. */
export const RECEIPTS_GROUP = 32;
/** A group has no cap. More members than this are added in several requests. */
export const MEMBERS_PER_REQUEST = 500;
export const PEOPLE_PER_REQUEST = 50;
