import { isDirect, peerOf } from '@haatbaat/domain/chat/ids.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar, Header, IconButton, Stack, Text, Touchable } from '../../components/index.js';
import { space, TOUCH_TARGET } from '../../constants/theme.js';
import { useBarScale } from '../../hooks/useBarScale.js';
import { useOnline } from '../../hooks/useNetwork.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { emsOf } from '../../i18n/textWidth.js';
import { CallButtons } from '../Calls/CallButtons.jsx';

export function ConversationHeader({
  conversation: { id, head, left },
  appearance: { name, photoUrl, icon },
}) {
  const t = useT();
  const navigation = useNavigation();
  const { uid } = useSession();
  const maxScale = useBarScale();
  const online = useOnline();
  const openInfo = () => navigation.navigate('ChatInfo', { conversationId: id });
  // The call buttons leave a direct chat's name less room.
  const isLong = emsOf(name) > (isDirect(id) ? 7 : 11);
  const about =
    head.memberCount && !left ? t('chat.memberCount', { count: head.memberCount }) : t('chat.tapForInfo');

  return (
    <Header
      onBack={navigation.goBack}
      actions={
        isDirect(id) ? (
          <CallButtons peerId={peerOf(id, uid)} />
        ) : (
          <IconButton
            icon="information-circle-outline"
            color="lime"
            label={t('chat.info')}
            onPress={openInfo}
          />
        )
      }
    >
      <Touchable onPress={openInfo} style={styles.title}>
        <Avatar size={38} name={name} photoUrl={photoUrl} icon={icon} />
        <Stack grow gap="none">
          <Text
            bold
            variant={isLong ? 'caption' : 'heading'}
            color="lime"
            numberOfLines={2}
            maxFontSizeMultiplier={maxScale}
          >
            {name}
          </Text>
          {(!isLong || !online) && (
            <Text variant="small" color="onForestSoft" numberOfLines={1} maxFontSizeMultiplier={maxScale}>
              {online ? about : t('common.offline')}
            </Text>
          )}
        </Stack>
      </Touchable>
    </Header>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TOUCH_TARGET },
});
