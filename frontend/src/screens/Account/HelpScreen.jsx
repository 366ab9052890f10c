import { telLink } from '@haatbaat/domain/phone.js';
import { Linking } from 'react-native';
import { Card, LinkRow, SavedView, Screen, Text } from '../../components/index.js';
import { useShop } from '../../hooks/useShop.js';
import { useT } from '../../i18n/language.js';
import { toastError } from '../../stores/feedback.js';

const open = (url) => () => Linking.openURL(url).catch(toastError);

function Contact({ contact }) {
  const t = useT();
  if (!contact) return <Text color="secondary">{t('account.help.noContact')}</Text>;
  const { name, phone, email } = contact;
  return (
    <>
      <Text color="body">{name}</Text>
      <LinkRow
        icon="call-outline"
        title={t('account.help.call')}
        hint={phone}
        onPress={open(telLink(phone))}
      />
      {email ? (
        <LinkRow
          icon="mail-outline"
          title={t('account.help.write')}
          hint={email}
          onPress={open(`mailto:${email}`)}
        />
      ) : null}
    </>
  );
}

export function HelpScreen({ navigation }) {
  const t = useT();
  const shop = useShop();
  return (
    <Screen onRefresh={shop.refresh}>
      <Card>
        <LinkRow
          icon="cube-outline"
          title={t('account.help.order')}
          hint={t('account.help.orderHint')}
          onPress={() => navigation.navigate('Orders')}
        />
        <LinkRow
          icon="leaf-outline"
          title={t('account.help.crop')}
          hint={t('account.help.cropHint')}
          onPress={() => navigation.popTo('Home', { screen: 'Forums' })}
        />
      </Card>
      <Card>
        <Text role="heading" variant="heading">
          {t('account.help.grievance')}
        </Text>
        <SavedView saved={shop}>{({ grievance }) => <Contact contact={grievance} />}</SavedView>
      </Card>
    </Screen>
  );
}
