import { linkTo } from '@haatbaat/domain/links.js';
import { Card, LinkRow } from '../../components/index.js';
import { useMember } from '../../hooks/useMember.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { shareText } from '../../services/device/share';
import { toastError } from '../../stores/feedback.js';

/** The link opens the member's page. Links get forwarded, so whoever follows one still has to be accepted. */
export function InviteRow() {
  const t = useT();
  const { settings } = useSession();
  const { uid, profile } = useMember();
  const invitation = t('friends.inviteText', { name: profile.name, link: linkTo(settings, `member/${uid}`) });
  return (
    <Card>
      <LinkRow
        icon="link"
        title={t('friends.invite')}
        hint={t('friends.inviteHint')}
        onPress={() => shareText(invitation).catch(toastError)}
      />
    </Card>
  );
}
