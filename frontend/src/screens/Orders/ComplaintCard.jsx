import { formatMoment } from '@haatbaat/domain/dates.js';
import { StyleSheet } from 'react-native';
import { Pill, Section, Stack, Text } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { useT } from '../../i18n/language.js';

const TONES = { open: 'warn', answered: 'good', closed: 'neutral' };

export function ComplaintCard({ complaint: { ticket, status, topic, text, replies } }) {
  const t = useT();
  const now = useNow();
  return (
    <Section icon="help-buoy-outline" title={t('orders.complaint.ticket', { ticket })}>
      <Pill dot tone={TONES[status]} label={t(`orders.complaint.statuses.${status}`)} />
      <Stack gap="none">
        <Text bold>{t(`orders.complaint.topics.${topic}`)}</Text>
        {text ? <Text color="body">{text}</Text> : null}
      </Stack>
      {replies.map((reply) => (
        <Stack key={reply.at} gap="none" style={styles.reply}>
          <Text
            bold
            variant="caption"
            color="green"
          >{`${t('orders.complaint.reply')} · ${formatMoment(t, reply.at, now)}`}</Text>
          <Text>{reply.text}</Text>
        </Stack>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  reply: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.wash },
});
