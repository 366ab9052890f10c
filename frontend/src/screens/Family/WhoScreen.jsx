import { MAX_ACCOUNTS } from '@haatbaat/domain/family/rules.js';
import {
  Avatar,
  Button,
  Card,
  ErrorNotice,
  Icon,
  LinkRow,
  Notice,
  Screen,
  Text,
} from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { usePhone } from '../../hooks/usePhone.js';
import { useT } from '../../i18n/language.js';
import { useDevice } from '../../stores/device.js';
import { Masthead } from '../SignIn/Masthead.jsx';

export function WhoScreen({ navigation }) {
  const t = useT();
  const household = useDevice((device) => device.household);
  const open = useAction(usePhone().accounts.open);
  return (
    <>
      <Masthead />
      <Screen>
        <Text role="heading" variant="price">
          {t('family.who')}
        </Text>
        <ErrorNotice error={open.error} />
        {household.map(({ uid, name, pinHash }) => (
          <Card key={uid}>
            <LinkRow
              picture={<Avatar name={name} size={52} />}
              title={name || t('family.newMember')}
              after={pinHash ? <Icon name="lock-closed" color="secondary" /> : undefined}
              onPress={() => (pinHash ? navigation.navigate('Pin', { uid, name }) : open.run(uid))}
            />
          </Card>
        ))}
        {household.length < MAX_ACCOUNTS ? (
          <Button
            kind="secondary"
            icon="person-add-outline"
            label={t('family.add')}
            onPress={() => navigation.navigate('Language')}
          />
        ) : (
          <Notice text={t.error({ code: 'family/full', values: { max: MAX_ACCOUNTS } })} />
        )}
      </Screen>
    </>
  );
}
