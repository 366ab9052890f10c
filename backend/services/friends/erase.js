import { eraseMember as eraseFromFeed } from '../feed/erase.js';
import { eraseMember as eraseFromReports } from '../reports/erase.js';
import { deleteAll } from '../store/pages.js';

/** Removes the member's friendships, requests, blocks and reports. */
export async function eraseMember(context, uid) {
  const { db } = context;
  // First, or each ended friendship would take the member's posts away from that friend.
  await eraseFromFeed(context, uid);
  await Promise.all([
    ...['userId', 'friendId'].map((field) => deleteAll(db.collection('friendships').where(field, '==', uid))),
    eraseFromReports(context, uid),
  ]);
}
