import { useNavigation } from '@react-navigation/native';
import { offer } from '../../components/offer.js';
import { useT } from '../../i18n/language.js';
import { removeMember, setRole } from '../../services/chat/groups.js';
import { confirm, toast } from '../../stores/feedback.js';
import { useChat } from './useChat.js';

export function useRemoveOption(conversationId, onRemoved) {
  const t = useT();
  const chat = useChat();
  const option = { label: t('chat.removeMember'), icon: 'person-remove-outline', danger: true };

  async function remove({ uid, name }) {
    if (
      !(await confirm({ ...option, title: t('chat.removeTitle', { name }), message: t('chat.removeHint') }))
    )
      return;
    await removeMember(chat, conversationId, uid);
    await onRemoved?.(uid);
    toast(t('chat.removed', { name }));
  }
  return (person) => ({ ...option, run: () => remove(person) });
}

/** What a tap on a group's member does. `changeItems` is the member list's. */
export function useMemberOptions({ id, membership }, changeItems) {
  const t = useT();
  const chat = useChat();
  const navigation = useNavigation();
  const removeOption = useRemoveOption(id, (uid) =>
    changeItems((items) => items.filter((item) => item.id !== uid)),
  );

  async function giveRole(uid, role) {
    await setRole(chat, id, uid, role);
    await changeItems((items) => items.map((item) => (item.id === uid ? { ...item, role } : item)));
  }

  return ({ uid, name, role }) => {
    const viewProfile = () => navigation.navigate('Member', { uid });
    if (membership?.role !== 'admin' || uid === chat.session.uid) return viewProfile();
    return offer(name, [
      { label: t('chat.viewProfile'), icon: 'person', run: viewProfile },
      role === 'admin'
        ? { label: t('chat.dismissAdmin'), icon: 'shield-outline', run: () => giveRole(uid, 'member') }
        : { label: t('chat.makeAdmin'), icon: 'shield-checkmark', run: () => giveRole(uid, 'admin') },
      removeOption({ uid, name }),
    ]);
  };
}
