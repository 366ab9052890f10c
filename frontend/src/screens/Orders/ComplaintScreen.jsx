import { COMPLAINT_TOPICS, complaintSchema } from '@haatbaat/domain/orders/schemas.js';
import { telLink } from '@haatbaat/domain/phone.js';
import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import {
  Card,
  ErrorNotice,
  Field,
  LinkRow,
  Loading,
  SavedView,
  Screen,
  Section,
  TextField,
} from '../../components/index.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useForm } from '../../hooks/useForm.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useSession } from '../../hooks/useSession.js';
import { useShop } from '../../hooks/useShop.js';
import { useT } from '../../i18n/language.js';
import { actOnOrder, oneOrder } from '../../services/orders/orders.js';
import { toast, toastError } from '../../stores/feedback.js';
import { OnlineButton } from './OnlineButton.jsx';
import { Choices } from './Choices.jsx';

const TOPIC_ICONS = {
  late: 'time-outline',
  damaged: 'water-outline',
  wrong: 'swap-horizontal',
  quality: 'thumbs-down-outline',
  money: 'wallet-outline',
  other: 'ellipsis-horizontal',
};

function GrievanceOfficer() {
  const t = useT();
  const officer = useShop().data?.grievance;
  if (!officer) return null;
  const call = () => Linking.openURL(telLink(officer.phone)).catch(toastError);
  return (
    <Card>
      <LinkRow
        icon="call-outline"
        title={t('orders.complaint.call')}
        hint={`${officer.name} · ${officer.phone}`}
        onPress={call}
      />
    </Card>
  );
}

function Form({ orderId, draft }) {
  const t = useT();
  const session = useSession();
  const navigation = useNavigation();
  const form = useForm({
    schema: complaintSchema,
    initialValues: { topic: '', text: '' },
    draft,
    async onSubmit(complaint, { complaintId }) {
      const order = await actOnOrder(session, 'complain', {
        ...complaint,
        complaintId,
        orderId,
        language: t.language,
      });
      const { ticket } = order.complaints.find(({ id }) => id === complaintId);
      toast(t('orders.complaint.sent', { ticket }));
      navigation.popTo('Order', { orderId });
    },
  });

  // The id stays with the words: sent again after a lost reply they open no second ticket,
  // and new words are never dropped.
  const field = (name) => ({
    ...form.field(name),
    onChange: (value) => form.set({ [name]: value, complaintId: session.newId() }),
  });
  const { error, ...topic } = field('topic');
  const topics = COMPLAINT_TOPICS.map((value) => ({
    value,
    icon: TOPIC_ICONS[value],
    title: t(`orders.complaint.topics.${value}`),
  }));
  const footer = (
    <>
      <ErrorNotice error={form.problem} />
      <OnlineButton
        icon="send"
        label={t('orders.complaint.send')}
        action={{ busy: form.busy, run: form.submit }}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Section icon="help-buoy-outline" title={t('orders.complaint.topic')}>
        <Field error={error}>
          <Choices label={t('orders.complaint.topic')} options={topics} {...topic} />
        </Field>
      </Section>
      <TextField multiline label={t('orders.complaint.text')} icon="create-outline" {...field('text')} />
      <GrievanceOfficer />
    </Screen>
  );
}

export function ComplaintScreen({ route }) {
  const { orderId } = route.params;
  const draft = useDraft(`complaint/${orderId}`);
  const order = useSaved({ ...oneOrder(orderId, useT().language), freshFor: Infinity });
  if (!draft.loaded) return <Loading />;
  return <SavedView saved={order}>{() => <Form orderId={orderId} draft={draft} />}</SavedView>;
}
