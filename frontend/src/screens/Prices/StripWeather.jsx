import { formatDay } from '@haatbaat/domain/dates.js';
import { skyOf } from '@haatbaat/domain/weather/forecast.js';
import { dayInWords, formatDegrees, skyInWords, sprayWarning } from '@haatbaat/domain/weather/words.js';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Touchable } from '../../components/index.js';
import { skyLook } from '../../constants/skies.js';
import { colors, radius, space, tones } from '../../constants/theme.js';
import { useBarScale } from '../../hooks/useBarScale.js';
import { useTextScale } from '../../hooks/useTextScale';
import { useT } from '../../i18n/language.js';
import { StripText } from './StripText.jsx';

const WIDTH = 94;

export function StripWeather({ days: [day], wetDay, view: { today }, onPress }) {
  const t = useT();
  const width = WIDTH * Math.min(useTextScale(), useBarScale());
  if (!day) {
    return (
      <Touchable
        label={`${t('prices.sections.weather')}. ${t('prices.noForecast')}`}
        onPress={onPress}
        style={[styles.tile, { width }]}
      >
        <View style={styles.body}>
          <Icon name="thermometer-outline" size={28} color="onForestSoft" />
          <StripText center color="onForestSoft">
            {t('prices.noForecast')}
          </StripText>
        </View>
      </Touchable>
    );
  }
  const { ground, disc, glow, icon } = skyLook(skyOf(day));
  const spoken = [
    t('prices.sections.weather'),
    dayInWords(t, day, today),
    wetDay && sprayWarning(t, wetDay, today),
  ];
  return (
    <Touchable
      label={spoken.filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.tile, { width, backgroundColor: ground }]}
    >
      <View style={[styles.disc, { backgroundColor: disc }]} />
      <View style={styles.body}>
        {day.date !== today && (
          <StripText bold color="white">
            {formatDay(t, day.date, today)}
          </StripText>
        )}
        <Icon name={icon} size={30} color={glow} />
        <Row gap="xs" align="baseline">
          <StripText variant="price" color="white">
            {formatDegrees(day.maxC)}
          </StripText>
          <StripText variant="caption" color="white">
            {formatDegrees(day.minC)}
          </StripText>
        </Row>
        <StripText center color="white" numberOfLines={2}>
          {skyInWords(t, day)}
        </StripText>
      </View>
      {wetDay && (
        <StripText bold center color="warn" style={styles.warning}>
          {t('prices.noSpray')}
        </StripText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.forestRaised },
  disc: { position: 'absolute', top: -34, right: -30, width: 96, height: 96, borderRadius: radius.pill },
  body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xs },
  warning: { flexShrink: 0, paddingVertical: 2, backgroundColor: tones.warn.ground },
});
