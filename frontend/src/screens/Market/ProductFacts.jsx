import { LABEL_FACTS } from '@haatbaat/domain/catalogue/product.js';
import { cropName } from '@haatbaat/domain/crops/index.js';
import { StyleSheet } from 'react-native';
import { CropPicture, Row, Section, Stack, Text } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';

/** Whatever the operator left empty is left out. */
export function ProductFacts({ details }) {
  const t = useT();
  const { description, dosageNotes, crops } = details;
  const facts = LABEL_FACTS.filter((fact) => details[fact]);
  return (
    <>
      {dosageNotes ? (
        <Section icon="water" title={t('catalogue.howToUse')}>
          <Text color="body">{dosageNotes}</Text>
        </Section>
      ) : null}
      {crops.length > 0 && (
        <Section icon="leaf" title={t('catalogue.forCrops')}>
          <Row wrap>
            {crops.map((crop) => (
              <Row key={crop} gap="xs" style={styles.crop}>
                <CropPicture crop={crop} size={28} />
                <Text variant="caption">{cropName(t, crop)}</Text>
              </Row>
            ))}
          </Row>
        </Section>
      )}
      {description || facts.length > 0 ? (
        <Section icon="information-circle" title={t('catalogue.about')}>
          {description ? <Text color="body">{description}</Text> : null}
          {facts.map((fact) => (
            <Stack key={fact} gap="none">
              <Text variant="caption" color="secondary">
                {t(`catalogue.facts.${fact}`)}
              </Text>
              <Text>{details[fact]}</Text>
            </Stack>
          ))}
        </Section>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  crop: {
    maxWidth: '100%',
    padding: space.xs,
    paddingRight: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.wash,
  },
});
