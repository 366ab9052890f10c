import { formatMoment } from '@haatbaat/domain/dates.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { startSchema } from '@haatbaat/domain/together/rules.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Chip, ErrorNotice, Loading, Notice, Row, Screen, Section, Text } from '../../components/index.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useForm } from '../../hooks/useForm.js';
import { useNow } from '../../hooks/useNow.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { savedCart } from '../../services/orders/cart.js';
import { actOnShared } from '../../services/together/sharedOrders.js';
import { AddressSection } from '../Orders/Address.jsx';
import { OnlineButton } from '../Orders/OnlineButton.jsx';
import { useKnownAddress } from '../Orders/useKnownAddress.js';
import { hourOptions } from './wording.js';

function Form({ address, draft }) {
  const t = useT();
  const now = useNow();
  const session = useSession();
  const navigation = useNavigation();
  const [sharedId] = useState(session.newId);
  const form = useForm({
    schema: startSchema,
    initialValues: { address, hours: 24 },
    draft,
    async onSubmit(values) {
      await actOnShared(session, 'start', { ...values, sharedId, language: t.language });
      navigation.replace('Together', { sharedId });
    },
  });

  const { hours } = form.values;
  const footer = (
    <>
      <ErrorNotice error={form.problem} />
      <OnlineButton
        icon="people-outline"
        label={t('together.begin')}
        action={{ busy: form.busy, run: form.submit }}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Notice icon="wallet-outline" text={t('together.hostPays')} />
      <Section icon="time-outline" title={t('together.howLong')}>
        <Row wrap role="radiogroup" aria-label={t('together.howLong')}>
          {hourOptions(t).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={value === hours}
              onPress={() => form.set({ hours: value })}
            />
          ))}
        </Row>
        <Text color="secondary">
          {t('together.phases.open', { time: formatMoment(t, now + hours * HOUR, now) })}
        </Text>
      </Section>
      <AddressSection form={form} />
    </Screen>
  );
}

export function StartTogetherScreen() {
  const address = useKnownAddress(useSaved(savedCart(useT().language)));
  const draft = useDraft('together');
  return address && draft.loaded ? <Form address={address} draft={draft} /> : <Loading />;
}
