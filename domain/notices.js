/** The kinds of notification that a member can switch off, one by one. */
export const NOTICE_KINDS = ['messages', 'calls', 'orders', 'answers', 'friends', 'alerts'];
