import { CROP_IDS, cropName, cropWords } from '@haatbaat/domain/crops/index.js';
import { matcherFor } from '@haatbaat/domain/text/fold.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CropPicture, Field, Icon, Row, SearchBox, Text, Touchable } from '../../components/index.js';
import { memoField } from '../../components/memoField.jsx';
import { colors, radius, space } from '../../constants/theme.js';
import { useTextScale } from '../../hooks/useTextScale';
import { useT } from '../../i18n/language.js';

const TILE_WIDTH = 90;

/** Crops keep the order in which they were tapped, which is the order of the member's prices on Home. */
export const CropGrid = memoField(function CropGrid({ value, onChange, error }) {
  const t = useT();
  const textScale = useTextScale();
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  const shown = query ? CROP_IDS.filter((id) => matches(cropWords(id).join(' '))) : CROP_IDS;

  return (
    <>
      <Field label={t('profile.crops')} icon="leaf-outline" hint={t('profile.cropsHint')} error={error}>
        <SearchBox label={t('profile.searchCrops')} value={query} onChange={setQuery} />
      </Field>
      {shown.length === 0 && (
        <Text center color="secondary">
          {t('common.noMatch')}
        </Text>
      )}
      <Row wrap align="stretch">
        {shown.map((id) => {
          const picked = value.includes(id);
          return (
            <Touchable
              key={id}
              role="checkbox"
              label={cropName(t, id)}
              aria-checked={picked}
              onPress={() => onChange(picked ? value.filter((other) => other !== id) : [...value, id])}
              style={[styles.tile, { minWidth: TILE_WIDTH * textScale }, picked && styles.picked]}
            >
              <CropPicture crop={id} size={48} />
              <Text center variant="caption">
                {cropName(t, id)}
              </Text>
              {picked && <Icon name="checkmark-circle" color="green" style={styles.tick} />}
            </Touchable>
          );
        })}
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  picked: { borderColor: colors.green, backgroundColor: colors.wash },
  tick: { position: 'absolute', top: 2, right: 2 },
});
