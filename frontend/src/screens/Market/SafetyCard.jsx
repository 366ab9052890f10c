import { describeWaiting } from '@haatbaat/domain/catalogue/wording.js';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconDisc, PictureRow, Section, Text } from '../../components/index.js';
import { HAZARD_COLORS } from '../../constants/catalogue.js';
import { colors } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';

/** The diamond that is printed on the pack, with its lower half in the hazard's colour. */
function HazardMark({ hazard }) {
  return (
    <View aria-hidden>
      <Svg width={44} height={44} viewBox="0 0 44 44">
        <Path d="M2 22H42L22 42Z" fill={HAZARD_COLORS[hazard]} />
        <Path
          d="M2 22L22 2 42 22 22 42ZH42"
          fill="none"
          stroke={colors.text}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d="M22 9V14M22 18V18.1" stroke={colors.text} strokeWidth={2.4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

export function SafetyCard({ details: { hazard, waitingDays } }) {
  const t = useT();
  if (!hazard && waitingDays === null) return null;
  return (
    <Section icon="shield-checkmark" title={t('catalogue.safety')}>
      {hazard && (
        <PictureRow picture={<HazardMark hazard={hazard} />}>
          <Text bold>{t(`catalogue.hazards.${hazard}`)}</Text>
        </PictureRow>
      )}
      {waitingDays !== null && (
        <PictureRow picture={<IconDisc name="calendar-outline" tone="warn" />}>
          <Text>{describeWaiting(t, waitingDays)}</Text>
        </PictureRow>
      )}
      <Text variant="caption" color="secondary">
        {t('catalogue.safetyHint')}
      </Text>
    </Section>
  );
}
