import { loadTranslator } from '@haatbaat/domain/translator.js';

/** What a push may show: all of it for the open account, only whose it is for another, nothing for a stranger. */
export async function presentPush({ userId, title, body }, { household, openUid }) {
  const owner = household.find(({ uid }) => uid === userId);
  if (!owner) return null;
  if (userId === openUid) return { title, body };
  const t = await loadTranslator(owner.language);
  return { title: t('common.appName'), body: t('family.somethingFor', { name: owner.name }) };
}
