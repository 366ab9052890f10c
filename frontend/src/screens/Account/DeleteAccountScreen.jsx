import { Button, Card, ErrorNotice, Icon, Notice, Row, Screen, Text } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useOnline } from '../../hooks/useNetwork.js';
import { usePhone } from '../../hooks/usePhone.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { confirm, toast } from '../../stores/feedback.js';

const EFFECTS = {
  removed: 'trash-outline',
  nameless: 'chatbubble-outline',
  records: 'receipt-outline',
  afresh: 'refresh',
};

export function DeleteAccountScreen({ navigation }) {
  const t = useT();
  const session = useSession();
  const { accounts } = usePhone();
  const online = useOnline();
  const deletion = useAction(async () => {
    await accounts.deleteAccount(session);
    toast(t('account.deletion.done'));
  });

  async function ask() {
    const question = {
      title: t('account.deletion.sure'),
      message: t('account.deletion.final'),
      label: t('account.deletion.confirm'),
    };
    if (await confirm({ ...question, icon: 'trash-outline', danger: true })) deletion.run();
  }

  const seeOrders = deletion.error?.code === 'account/open-orders' && {
    label: t('account.orders'),
    icon: 'cube-outline',
    onPress: () => navigation.navigate('Orders'),
  };
  const footer = (
    <>
      {online ? (
        <ErrorNotice error={deletion.error} action={seeOrders} />
      ) : (
        <Notice tone="warn" icon="cloud-offline" text={t('account.deletion.connect')} />
      )}
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('account.deletion.title')}
        disabled={!online}
        busy={deletion.busy}
        onPress={ask}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Notice tone="warn" text={t('account.deletion.final')} />
      <Card gap="lg">
        {Object.entries(EFFECTS).map(([effect, icon]) => (
          <Row key={effect} gap="md" align="flex-start">
            <Icon name={icon} />
            <Text color="body">{t(`account.deletion.${effect}`)}</Text>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}
