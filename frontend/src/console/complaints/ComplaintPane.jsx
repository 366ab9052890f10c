import { complaintReplySchema } from '@haatbaat/domain/orders/schemas.js';
import { formatOrderNumber } from '@haatbaat/domain/orders/status.js';
import { Notice, Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { useDialog } from '../hooks/useDialog.jsx';
import { useMoment } from '../hooks/useMoment.js';
import { useSendForm } from '../hooks/useSendForm.js';
import { Action, FormDialog, Input, Pane, Section, SendAction, TextLink } from '../kit/index.js';

function ReplyDialog({ complaint, onClose }) {
  const t = useT();
  const form = useSendForm('replyToComplaint', {
    schema: complaintReplySchema,
    initialValues: { complaintId: complaint.id },
    onDone: onClose,
  });
  return (
    <FormDialog
      title={complaint.ticket}
      form={form}
      submit={{ label: t('common.send'), icon: 'send' }}
      onClose={onClose}
    >
      <Text color="body">{complaint.text || t(`orders.complaint.topics.${complaint.topic}`)}</Text>
      <Input autoFocus rows={5} label={t('console.actions.replyToComplaint')} {...form.field('text')} />
    </FormDialog>
  );
}

export function ComplaintPane({ complaint, onClose }) {
  const [t, moment] = [useT(), useMoment()];
  const [dialog, open] = useDialog();
  const { id, ticket, topic, text, replies, orderId, orderNumber, createdAt } = complaint;
  const footer = complaint.status !== 'closed' && (
    <>
      <Action
        kind="primary"
        icon="arrow-undo-outline"
        label={t('console.actions.replyToComplaint')}
        onPress={() => open(ReplyDialog, { complaint })}
      />
      <SendAction icon="checkmark" route="closeComplaint" input={{ complaintId: id }} />
    </>
  );
  return (
    <Pane title={ticket} footer={footer} onClose={onClose}>
      <Section title={t(`orders.complaint.topics.${topic}`)} hint={moment(createdAt)}>
        {text ? <Text color="body">{text}</Text> : null}
        <TextLink
          page="orders"
          params={{ search: orderNumber, open: orderId }}
          label={`${t('orders.order')} ${formatOrderNumber(orderNumber)}`}
        />
      </Section>
      {replies.map((reply) => (
        <Notice key={reply.at} tone="good" icon="arrow-undo" text={`${reply.text}\n${moment(reply.at)}`} />
      ))}
      {dialog}
    </Pane>
  );
}
