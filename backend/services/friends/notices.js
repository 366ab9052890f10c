import { notifyMember } from '../notices/notify.js';
import { readMemberCards } from '../profile/members.js';

/** Tells `uid` what another member did. The notice holds their name, so `aboutId` lets it go with their account. */
export async function tellAbout(context, uid, aboutId, notice) {
  const { [aboutId]: card } = await readMemberCards(context, [aboutId]);
  if (card)
    await notifyMember(context, uid, { ...notice, kind: 'friends', aboutId, values: { name: card.name } });
}
