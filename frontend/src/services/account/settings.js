import { chooseLanguage } from '../../i18n/language.js';
import { attachmentBytes, clearAttachments } from '../chat/attachments.js';
import { chatOf } from '../chat/index.js';
import { clearDownloads, downloadedBytes } from '../device/downloads';
import { updateInHousehold } from '../family/household.js';
import { saveProfile } from '../profile/member.js';

export async function changeLanguage(session, language) {
  await chooseLanguage(language);
  updateInHousehold(session.uid, { language });
  await saveProfile(session, { language });
}

/** What can be fetched again. Drafts, unsent items and keys are not counted, and never cleared. */
export async function clearableBytes(session) {
  const chat = chatOf(session);
  await chat.ready;
  return (await session.cache.clearableBytes()) + (await downloadedBytes()) + attachmentBytes(chat);
}

export const clearStorage = (session) =>
  Promise.all([session.cache.trim(0), clearDownloads(), clearAttachments(chatOf(session))]);
