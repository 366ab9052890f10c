import { CROP_IDS, cropName } from '@haatbaat/domain/crops/index.js';
import { useMemo, useState } from 'react';
import { cropOption } from '../../components/cropOption.jsx';
import { Chip, CropPicture, Field, Row, SelectSheet } from '../../components/index.js';
import { memoField } from '../../components/memoField.jsx';
import { useMember } from '../../hooks/useMember.js';
import { useT } from '../../i18n/language.js';

const MAX_CHIPS = 5;

/** The member's own crops at one tap, and every other in a sheet. A second tap takes the choice back. */
export const CropChoice = memoField(function CropChoice({ value, onChange }) {
  const t = useT();
  const { crops } = useMember().profile;
  const [choosing, setChoosing] = useState(false);
  const options = useMemo(
    () => [...new Set([...crops, ...CROP_IDS])].map((id) => cropOption(t, id)),
    [t, crops],
  );
  const near = [...new Set([...crops.slice(0, MAX_CHIPS), value].filter(Boolean))];
  return (
    <Field label={t('forums.whichCrop')} icon="leaf-outline">
      <Row wrap>
        {near.map((id) => (
          <Chip
            key={id}
            label={cropName(t, id)}
            picture={<CropPicture crop={id} size={28} />}
            selected={id === value}
            onPress={() => onChange(id === value ? null : id)}
          />
        ))}
        <Chip role="button" icon="search" label={t('forums.otherCrop')} onPress={() => setChoosing(true)} />
      </Row>
      <SelectSheet
        visible={choosing}
        title={t('forums.whichCrop')}
        onClose={() => setChoosing(false)}
        value={value}
        onChange={onChange}
        options={options}
      />
    </Field>
  );
});
