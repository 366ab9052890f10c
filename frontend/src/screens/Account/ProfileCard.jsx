import { formatPhone } from '@haatbaat/domain/phone.js';
import { districtName } from '@haatbaat/domain/places/index.js';
import { Avatar, Button, Card, PendingWrite, Pill, Row, Stack, Text } from '../../components/index.js';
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
      <Row gap="md">
        <Avatar name={profile.name} photoUrl={useOwnPhoto()} size={64} />
        <Stack grow gap="none">
          <Text variant="heading">{profile.name}</Text>
          <Text variant="caption" color="secondary">
            {[profile.village, districtName(t, profile.districtId)].join(', ')}
          </Text>
          <Text variant="caption" color="secondary">
            {formatPhone(account.phone)}
          </Text>
          {account.role === 'expert' && <Pill tone="good" icon="ribbon" label={t('common.expert')} />}
        </Stack>
      </Row>
      <PendingWrite item={unsent} />
      <Button kind="secondary" icon="create-outline" label={t('profile.editTitle')} onPress={onEdit} />
    </Card>
  );
}
