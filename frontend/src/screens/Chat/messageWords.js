export const TYPE_ICONS = {
  voice: 'mic',
  photo: 'image',
  video: 'videocam',
  file: 'document-text',
  product: 'storefront',
  post: 'newspaper',
  question: 'help-circle',
  together: 'cart',
};

const STATUS_ICONS = {
  sealed: 'lock-closed-outline',
  waiting: 'key-outline',
  deleted: 'ban-outline',
  otherDevice: 'phone-portrait-outline',
  broken: 'warning-outline',
  blocked: 'eye-off-outline',
};

/** The `{ icon, text }` that stand for a message in the chat list, in a reply, or when it cannot be shown. */
export function wordsFor(t, { type, status = 'open', text }) {
  if (status !== 'open') return { icon: STATUS_ICONS[status], text: t(`chat.status.${status}`) };
  return { icon: TYPE_ICONS[type], text: text || t(`chat.types.${type}`) };
}
