import { findLanguage } from '@haatbaat/domain/languages.js';
import Constants from 'expo-constants';
import { Card, LinkRow, Screen, SwitchRow, Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { useDevice } from '../../stores/device.js';
import { FamilyCard } from '../Family/FamilyCard.jsx';
import { ProfileCard } from './ProfileCard.jsx';
import { SignOutButton } from './SignOutButton.jsx';
import { StorageRow } from './StorageRow.jsx';

export function SettingsScreen({ navigation }) {
  const t = useT();
  const dataSaver = useDevice((device) => device.dataSaver);
  const open = (screen) => () => navigation.navigate(screen);
  return (
    <Screen>
      <ProfileCard onEdit={open('EditProfile')} />
      <Card>
        <LinkRow icon="cube-outline" title={t('account.orders')} onPress={open('Orders')} />
        <LinkRow icon="people-outline" title={t('account.kinds.friends')} onPress={open('Friends')} />
      </Card>
      <Card>
        <LinkRow
          icon="language"
          title={t('account.language')}
          hint={findLanguage(t.language).name}
          onPress={open('ChangeLanguage')}
        />
        <SwitchRow
          icon="cellular-outline"
          title={t('account.dataSaver')}
          hint={t('account.dataSaverHint')}
          value={dataSaver}
          onChange={(on) => useDevice.setState({ dataSaver: on })}
        />
        <LinkRow icon="notifications-outline" title={t('account.notices')} onPress={open('NoticeKinds')} />
        <StorageRow />
      </Card>
      <FamilyCard />
      <Card>
        <LinkRow
          icon="phone-portrait-outline"
          title={t('account.otherPhones.title')}
          hint={t('account.otherPhones.lost')}
          onPress={open('OtherPhones')}
        />
        <LinkRow icon="help-buoy-outline" title={t('account.help.title')} onPress={open('Help')} />
        <LinkRow
          icon="shield-checkmark-outline"
          title={t('account.privacy.title')}
          onPress={open('Privacy')}
        />
        <LinkRow icon="document-text-outline" title={t('account.terms.title')} onPress={open('Terms')} />
        <LinkRow
          icon="trash-outline"
          tone="danger"
          title={t('account.deletion.title')}
          onPress={open('DeleteAccount')}
        />
      </Card>
      <SignOutButton />
      <Text center variant="caption" color="secondary">
        {[t('common.appName'), Constants.expoConfig?.version].join(' ')}
      </Text>
    </Screen>
  );
}
