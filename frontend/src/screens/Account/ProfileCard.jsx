import { formatPhone } from '@haatbaat/domain/phone.js';
import { districtName } from '@haatbaat/domain/places/index.js';
import { ExpertBadge } from '../../components/AuthorLine.jsx';
import { Avatar, Button, Card, PendingWrite, PictureRow, Text } from '../../components/index.js';
import { useMember } from '../../hooks/useMember.js';
import { useQueued } from '../../hooks/useQueued.js';
import { useT } from '../../i18n/language.js';
import { useOwnPhoto } from '../Profile/useOwnPhoto.js';

export function ProfileCard({ onEdit }) {
  const t = useT();
  const { profile, account } = useMember();
  const [unsent] = useQueued('profile', 'profilePhoto');
  return (
    <Card>
      <PictureRow picture={<Avatar name={profile.name} photoUrl={useOwnPhoto()} size={64} />}>
        <Text variant="heading">{profile.name}</Text>
        <Text variant="caption" color="secondary">
          {[profile.village, districtName(t, profile.districtId)].join(', ')}
        </Text>
        <Text variant="caption" color="secondary">
          {formatPhone(account.phone)}
        </Text>
        {account.role === 'expert' && <ExpertBadge />}
      </PictureRow>
      <PendingWrite item={unsent} />
      <Button kind="secondary" icon="create-outline" label={t('profile.editTitle')} onPress={onEdit} />
    </Card>
  );
}
