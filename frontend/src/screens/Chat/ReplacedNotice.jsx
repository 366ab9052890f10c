import { Notice } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useT } from '../../i18n/language.js';
import { isReplaced } from '../../services/chat/identity.js';
import { takeChatBack } from '../../services/chat/outbox.js';
import { toastError } from '../../stores/feedback.js';
import { useChat, useChatState } from './useChat.js';

export function useIsReplaced() {
  const chat = useChat();
  return useChatState(
    ({ loaded, people }) => loaded && isReplaced(people[chat.device.uid], chat.device.publicKey),
  );
}

export function ReplacedNotice({ style }) {
  const t = useT();
  const chat = useChat();
  const { run, busy } = useAction(() => takeChatBack(chat), { onError: toastError });
  return (
    <Notice
      tone="warn"
      text={t('errors.chat/replaced')}
      action={{ label: t('chat.takeBack'), icon: 'phone-portrait-outline', busy, onPress: run }}
      style={style}
    />
  );
}
