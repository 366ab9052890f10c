import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { deleteAnswer, deleteQuestion } from '../../services/forums/writing.js';
import { choose, confirm, toast, toastError } from '../../stores/feedback.js';

/** The menu of a question or an answer: share, and delete for its author or report for anyone else. */
export function useThreadMenus(paged) {
  const t = useT();
  const session = useSession();
  const navigation = useNavigation();
  const [reporting, setReporting] = useState(null);
  const deletion = { label: t('common.delete'), icon: 'trash-outline', danger: true };

  async function remove(kind, id) {
    const message = kind === 'question' ? t('forums.deleteHint') : undefined;
    if (!(await confirm({ title: t('forums.deleteTitle'), message, ...deletion }))) return;
    if (kind === 'question') {
      await deleteQuestion(session, id);
      if (navigation.isFocused()) navigation.goBack();
    } else {
      await deleteAnswer(session, id);
      await paged.changeItems((answers) => answers.filter((answer) => answer.id !== id));
      await paged.refresh();
    }
    toast(t('forums.deleted'));
  }

  async function open(kind, { id, title, authorId }) {
    const options = [
      kind === 'question' && { value: 'share', icon: 'chatbubbles-outline', label: t('forums.shareInChat') },
      authorId === session.uid
        ? { value: 'delete', ...deletion }
        : { value: 'report', icon: 'flag-outline', label: t('friends.report') },
    ];
    const picked = await choose({ title: t('common.options'), options: options.filter(Boolean) });
    if (picked === 'share') navigation.navigate('ShareInChat', { card: { kind, id, title } });
    if (picked === 'report') setReporting({ kind, id });
    if (picked === 'delete') await remove(kind, id);
  }

  return {
    open: useAction(open, { onError: toastError }).run,
    reporting,
    closeReport: () => setReporting(null),
  };
}
