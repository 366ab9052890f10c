import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar, IconButton, Touchable } from '../../components/index.js';
import { TOUCH_TARGET } from '../../constants/theme.js';
import { useMember } from '../../hooks/useMember.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { unseenNotices } from '../../services/account/notices.js';
import { useOwnPhoto } from '../Profile/useOwnPhoto.js';

export function HomeButtons() {
  const t = useT();
  const { navigate } = useNavigation();
  const { profile, preferences } = useMember();
  const seenAt = preferences.noticesSeenAt ?? 0;
  const { data: unseen } = useSaved(unseenNotices(seenAt));
  return (
    <>
      <IconButton
        icon="notifications-outline"
        color="lime"
        label={t('account.notices')}
        badge={unseen?.since === seenAt ? unseen.count : 0}
        onPress={() => navigate('Notices')}
      />
      <Touchable label={t('account.settings')} onPress={() => navigate('Settings')} style={styles.avatar}>
        <Avatar name={profile.name} photoUrl={useOwnPhoto()} size={34} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
