// Groups only. A sample message would have to be sealed by a member's phone, and they have none yet.
import { createGroup } from '@haatbaat/backend/services/chat/groups.js';

const VILLAGE_GROUPS = {
  en: 'Niphad onion growers',
  hi: 'सांवेर किसान मंडल',
  gu: 'ગોમટા ખેડૂત મંડળ',
  pa: 'ਸਿੱਧਵਾਂ ਕਿਸਾਨ ਸਭਾ',
  ta: 'கொடுமுடி மஞ்சள் விவசாயிகள்',
  te: 'తాడికొండ రైతు సంఘం',
  kn: 'ಕೆರಗೋಡು ರೈತರ ಬಳಗ',
};

export async function seedChat(context) {
  if ((await context.db.doc('conversations/village-en').get()).exists) return;
  await Promise.all(
    Object.entries(VILLAGE_GROUPS).map(([language, name]) =>
      createGroup(context, `farmer-${language}`, {
        conversationId: `village-${language}`,
        name,
        memberIds: [`neighbour-${language}`],
      }),
    ),
  );
}
