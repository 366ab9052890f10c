import { Avatar, PictureRow, Text } from '../../components/index.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { hostText } from './wording.js';

export function HostLine({ shared }) {
  const t = useT();
  const { uid } = useSession();
  const host = shared.members[shared.hostId];
  return (
    <PictureRow picture={<Avatar name={host?.name} photoUrl={host?.photoUrl} size={48} />}>
      <Text role="heading" variant="heading">
        {hostText(t, shared, uid)}
      </Text>
      {shared.village ? (
        <Text variant="caption" color="secondary">
          {t('together.deliveredTo', { village: shared.village })}
        </Text>
      ) : null}
    </PictureRow>
  );
}
