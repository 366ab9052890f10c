import { NOTICE_KINDS } from '@haatbaat/domain/notices.js';
import { Card, PendingWrite, Screen, SwitchRow, Text } from '../../components/index.js';
import { useMember } from '../../hooks/useMember.js';
import { useQueued } from '../../hooks/useQueued.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { savePreferences } from '../../services/profile/member.js';
import { NOTICE_ICONS } from './noticeIcons.js';

export function NoticeKindsScreen() {
  const t = useT();
  const session = useSession();
  const { mutedKinds = [] } = useMember().preferences;
  const [unsent] = useQueued('preferences');
  const turn = (kind, on) =>
    savePreferences(session, {
      mutedKinds: on ? mutedKinds.filter((muted) => muted !== kind) : [...mutedKinds, kind],
    });
  return (
    <Screen>
      <Text color="secondary">{t('account.noticeKindsHint')}</Text>
      <Card>
        {NOTICE_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            icon={NOTICE_ICONS[kind]}
            title={t(`account.kinds.${kind}`)}
            value={!mutedKinds.includes(kind)}
            onChange={(on) => turn(kind, on)}
          />
        ))}
      </Card>
      <PendingWrite item={unsent} />
    </Screen>
  );
}
