import { formatMoment } from '@haatbaat/domain/dates.js';
import { keepNumbersWhole } from '@haatbaat/domain/text/digits.js';
import { useLinkTo } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  Card,
  EmptyState,
  IconDisc,
  PagedList,
  PictureRow,
  Pill,
  Row,
  Screen,
  Text,
} from '../../components/index.js';
import { useMember } from '../../hooks/useMember.js';
import { useNow } from '../../hooks/useNow.js';
import { usePaged } from '../../hooks/usePaged.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { notices } from '../../services/account/notices.js';
import { savePreferences } from '../../services/profile/member.js';
import { NOTICE_ICONS } from './noticeIcons.js';

/** Marks the list as seen, and gives the time up to which it had been seen before. */
function useMarkSeen(newest) {
  const session = useSession();
  const seenAt = useMember().preferences.noticesSeenAt ?? 0;
  const [seenBefore] = useState(seenAt);
  useEffect(() => {
    if (newest > seenAt) savePreferences(session, { noticesSeenAt: newest });
  }, [session, newest, seenAt]);
  return seenBefore;
}

function NoticeCard({ notice, sender, isNew }) {
  const t = useT();
  const linkTo = useLinkTo();
  const values = { name: sender?.name ?? t('common.formerMember'), ...notice.values };
  return (
    <Card onPress={() => linkTo(notice.link)}>
      <PictureRow align="flex-start" picture={<IconDisc name={NOTICE_ICONS[notice.kind]} />}>
        <Text bold>{t(`${notice.text}.title`, values)}</Text>
        <Text color="body">{keepNumbersWhole(t(`${notice.text}.body`, values))}</Text>
        <Row spread wrap>
          <Text variant="caption" color="secondary">
            {formatMoment(t, notice.createdAt, useNow())}
          </Text>
          {isNew && <Pill dot tone="good" label={t('account.new')} />}
        </Row>
      </PictureRow>
    </Card>
  );
}

export function NoticesScreen() {
  const t = useT();
  const paged = usePaged(notices);
  const seenBefore = useMarkSeen(paged.items[0]?.createdAt);
  return (
    <Screen scroll={false}>
      <PagedList
        paged={paged}
        renderItem={(notice) => (
          <NoticeCard
            notice={notice}
            sender={paged.members[notice.from]}
            isNew={notice.createdAt > seenBefore}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('account.noNotices')}
            hint={t('account.noNoticesHint')}
          />
        }
      />
    </Screen>
  );
}
