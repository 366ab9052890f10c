import { Gone, Notice } from '../../components/index.js';
import { useQueued } from '../../hooks/useQueued.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { setMembership } from '../../services/forums/groups.js';

/** Stands in for what the member may not read, and offers the `group` that would open it. */
export function ClosedPost({ group, large }) {
  const t = useT();
  const session = useSession();
  const joining = useQueued('membership').find(({ payload }) => payload.groupId === group?.id);
  const reason = group ? t('feed.onlyForGroup', { group: group.name }) : t('feed.closed');
  const text = joining?.error ? t.error(joining.error) : reason;
  const action = group && {
    label: t('feed.joinToRead'),
    icon: 'add',
    busy: joining?.state === 'pending',
    onPress: () => setMembership(session, group.id, true),
  };
  return large ? (
    <Gone icon="lock-closed-outline" title={text} {...(action && { action })} />
  ) : (
    <Notice icon="lock-closed" tone="neutral" text={text} action={action} />
  );
}
