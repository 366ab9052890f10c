import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/index.js';
import { offer } from '../../components/offer.js';
import { ReportSheet } from '../../components/ReportSheet.jsx';
import { space } from '../../constants/theme.js';
import { useFriendship } from '../../hooks/useFriendship.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { confirm } from '../../stores/feedback.js';

/** `kind` is `post` or `comment`. */
export const agreesToDelete = (t, kind) =>
  confirm({
    title: t(`feed.deleteTitle.${kind}`),
    message: t('feed.deleteHint'),
    label: t('common.delete'),
    icon: 'trash-outline',
    danger: true,
  });

/** The corner of a post or a comment: Delete on one's own, and Report or Block on another's. */
export function WritingMenu({ kind, writing, author, onDelete }) {
  const t = useT();
  const { uid } = useSession();
  const friendship = useFriendship({ uid: writing.authorId, name: author?.name });
  const [reporting, setReporting] = useState(false);

  async function openMenu() {
    const options = [
      { run: () => setReporting(true), icon: 'flag-outline', label: t('friends.report') },
      author && {
        run: friendship.block,
        icon: 'ban-outline',
        label: t('friends.block'),
        hint: author.name,
        danger: true,
      },
    ];
    await offer(t('common.options'), options);
  }

  const button =
    writing.authorId === uid
      ? { icon: 'trash-outline', label: t('common.delete'), onPress: onDelete }
      : { icon: 'ellipsis-vertical', label: t('common.options'), onPress: openMenu };
  return (
    <>
      <IconButton size={20} color="secondary" style={styles.corner} {...button} />
      {reporting && <ReportSheet target={{ kind, id: writing.id }} onClose={() => setReporting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { marginRight: -space.md },
});
