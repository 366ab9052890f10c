import { isDirect } from '@haatbaat/domain/chat/ids.js';
import { linkTo } from '@haatbaat/domain/links.js';
import { useLinkTo, useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import { offer } from '../../components/offer.js';
import { useSteady } from '../../hooks/useLatest.js';
import { useT } from '../../i18n/language.js';
import { fetchAttachment } from '../../services/chat/attachments.js';
import {
  deleteForEveryone,
  deleteOnThisPhone,
  discardUnsent,
  mayDeleteForEveryone,
} from '../../services/chat/outbox.js';
import { personOf } from '../../services/chat/people.js';
import { shareFile, shareText } from '../../services/device/share';
import { confirm } from '../../stores/feedback.js';
import { useChat } from './useChat.js';
import { useRemoveOption } from './useMemberOptions.js';

const LINK = /(?:https?|haatbaat):\/\/\S*[^\s.,!?)।]/;

/** Gives a function, the same one on every draw, that offers what can be done with a message. */
export function useMessageOptions({ id: conversationId, membership, left }, { onReply, onReport }) {
  const t = useT();
  const chat = useChat();
  const navigation = useNavigation();
  const openPath = useLinkTo();
  const removeOption = useRemoveOption(conversationId);

  async function shareOut(message) {
    if (!message.content.attachment) return shareText(message.content.text);
    const file = await fetchAttachment(chat, message);
    return shareFile({ ...file, uri: await chat.session.files.uriOf(file.keptAs) });
  }

  function openLink(link) {
    const ours = linkTo(chat.session.settings, '');
    return link.startsWith(ours) ? openPath(`/${link.slice(ours.length)}`) : Linking.openURL(link);
  }

  function deleteOption(name, remove) {
    const option = { label: t(`chat.${name}`), icon: 'trash-outline', danger: true };
    const question = { ...option, title: t('chat.deleteTitle'), message: t(`chat.${name}Hint`) };
    return { ...option, run: async () => (await confirm(question)) && remove() };
  }

  function contentOptions(message) {
    const [link] = LINK.exec(message.content.text ?? '') ?? [];
    const forward = () => navigation.navigate('ForwardMessage', { conversationId, messageId: message.id });
    return [
      link && { label: t('chat.openLink'), hint: link, icon: 'link', run: () => openLink(link) },
      onReply && { label: t('chat.reply'), icon: 'arrow-undo', run: () => onReply(message) },
      message.type !== 'together' && { label: t('chat.forward'), icon: 'arrow-redo', run: forward },
      !message.content.card && {
        label: t('chat.shareOut'),
        icon: 'share-social',
        run: () => shareOut(message),
      },
    ];
  }

  function senderOptions(uid) {
    const name = personOf(chat, uid)?.name;
    if (!name || uid === chat.session.uid || isDirect(conversationId)) return [];
    return [
      {
        label: t('chat.viewProfile'),
        hint: name,
        icon: 'person',
        run: () => navigation.navigate('Member', { uid }),
      },
      {
        label: t('friends.report'),
        hint: name,
        icon: 'flag-outline',
        danger: true,
        run: () => onReport(uid),
      },
      membership?.role === 'admin' && !left && { ...removeOption({ uid, name }), hint: name },
    ];
  }

  return useSteady((message) => {
    const options = message.unsent
      ? [
          {
            label: t('common.discard'),
            icon: 'trash-outline',
            danger: true,
            run: () => discardUnsent(chat, message.id),
          },
        ]
      : [
          ...(message.content ? contentOptions(message) : []),
          mayDeleteForEveryone(chat, message) &&
            deleteOption('deleteForEveryone', () => deleteForEveryone(chat, message)),
          deleteOption('deleteHere', () => deleteOnThisPhone(chat, message)),
          ...senderOptions(message.senderId),
        ];
    return offer(t('chat.messageOptions'), options);
  });
}
