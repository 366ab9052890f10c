import { useState } from 'react';
import { IconButton } from '../../components/index.js';
import { offer } from '../../components/offer.js';
import { ReportSheet } from '../../components/ReportSheet.jsx';
import { useT } from '../../i18n/language.js';

export function MemberMenu({ member, friendship }) {
  const t = useT();
  const [target, setTarget] = useState(null);
  const { uid, name, status } = member;

  async function open() {
    const options = [
      {
        run: () => setTarget({ kind: 'member', id: uid }),
        icon: 'flag-outline',
        label: t('friends.report'),
      },
      status === 'accepted' && {
        run: friendship.unfriend,
        icon: 'person-remove-outline',
        label: t('friends.unfriend'),
        danger: true,
      },
      status !== 'blocked' && {
        run: friendship.block,
        icon: 'ban-outline',
        label: t('friends.block'),
        danger: true,
      },
    ];
    await offer(name, options);
  }
  return (
    <>
      <IconButton icon="ellipsis-vertical" color="lime" label={t('common.options')} onPress={open} />
      <ReportSheet target={target} onClose={() => setTarget(null)} />
    </>
  );
}
