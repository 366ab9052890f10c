import { formatDay, formatWeekday } from '@haatbaat/domain/dates.js';
import { skyOf } from '@haatbaat/domain/weather/forecast.js';
import { formatDegrees, rainInWords, skyInWords } from '@haatbaat/domain/weather/words.js';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Stack, Text } from '../../components/index.js';
import { skyLook } from '../../constants/skies.js';
import { radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';

export function WeatherCard({ day, today }) {
  const t = useT();
  const { ground, disc, glow, icon } = skyLook(skyOf(day));
  // Forecasters write in English, so an English reader gets their whole sentence.
  const summary = (t.language === 'en' && day.summary) || skyInWords(t, day);
  return (
    <Stack accessible gap="xs" style={[styles.card, { backgroundColor: ground }]}>
      <View style={[styles.disc, { backgroundColor: disc }]} />
      <Row>
        <Stack grow gap="none">
          <Text bold color="white">{`${formatWeekday(t, day.date)}, ${formatDay(t, day.date, today)}`}</Text>
          <Text variant="display" color="white">
            {formatDegrees(day.maxC)}
            <Text variant="price" bold={false} color="white">{` / ${formatDegrees(day.minC)}`}</Text>
          </Text>
        </Stack>
        <Icon name={icon} size={68} color={glow} />
      </Row>
      {summary ? (
        <Text variant="heading" color="white">
          {summary}
        </Text>
      ) : null}
      <Row gap="xs">
        <Icon name="water" size={18} color={glow} />
        <Text color="white">{rainInWords(t, day)}</Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: space.lg, borderRadius: radius.sheet },
  disc: { position: 'absolute', top: -60, right: -45, width: 190, height: 190, borderRadius: radius.pill },
});
