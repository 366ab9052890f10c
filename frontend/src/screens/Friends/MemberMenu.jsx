import { useState } from 'react';
import { IconButton } from '../../components/index.js';
import { ReportSheet } from '../../components/ReportSheet.jsx';
import { useT } from '../../i18n/language.js';
import { choose } from '../../stores/feedback.js';

export function MemberMenu({ member, friendship }) {
  const t = useT();
  const [target, setTarget] = useState(null);
  const { uid, name, status } = member;

  async function open() {
    const options = [
      {
        value: () => setTarget({ kind: 'member', id: uid }),
        icon: 'flag-outline',
        label: t('friends.report'),
      },
      status === 'accepted' && {
        value: friendship.unfriend,
        icon: 'person-remove-outline',
        label: t('friends.unfriend'),
        danger: true,
      },
      status !== 'blocked' && {
        value: friendship.block,
        icon: 'ban-outline',
        label: t('friends.block'),
        danger: true,
      },
    ];
    (await choose({ title: name, options: options.filter(Boolean) }))?.();
  }
  return (
    <>
      <IconButton icon="ellipsis-vertical" color="lime" label={t('common.options')} onPress={open} />
      <ReportSheet target={target} onClose={() => setTarget(null)} />
    </>
  );
}
