import { notifyMember } from '../notices/notify.js';

/** Tells a member of an `event` under `forums.notices`, once for each answer. One who has left is null. */
export async function tellAbout(context, uid, event, { questionId, answerId, from }) {
  if (!uid) return;
  await notifyMember(context, uid, {
    id: `${event}-${answerId}`,
    kind: 'answers',
    text: `forums.notices.${event}`,
    from,
    link: `/question/${questionId}`,
  });
}
