import { cropName } from '@haatbaat/domain/crops/index.js';
import { formatDay } from '@haatbaat/domain/dates.js';
import { districtName, findDistrict, stateName } from '@haatbaat/domain/places/index.js';
import { Card, CropPicture, Divider, LinkRow, Row, SavedView, Text } from '../../components/index.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { placesWithCrop } from '../../services/prices/resources.js';

const stateOf = (districtId) => findDistrict(districtId)?.stateId;

/** Says that a district, or its whole state, has no price for a crop, and offers places that have. */
export function Elsewhere({ districtId, crop, today, onPick }) {
  const t = useT();
  const saved = useSaved(placesWithCrop(districtId, crop));
  const noneInState = saved.data?.every((place) => stateOf(place.districtId) !== stateOf(districtId));
  const here = noneInState ? stateName(t, stateOf(districtId)) : districtName(t, districtId);
  return (
    <Card>
      <Row gap="md">
        <CropPicture crop={crop} size={48} />
        <Text role="heading" variant="heading">
          {t('prices.noCropIn', { crop: cropName(t, crop), place: here })}
        </Text>
      </Row>
      <Divider />
      <SavedView saved={saved}>
        {(places) => (
          <>
            <Text color="secondary">{t(places.length > 0 ? 'prices.elsewhere' : 'prices.nowhere')}</Text>
            {places.map(({ districtId: id, date }) => (
              <LinkRow
                key={id}
                icon="location-outline"
                title={districtName(t, id)}
                hint={`${stateName(t, stateOf(id))} · ${formatDay(t, date, today)}`}
                onPress={() => onPick(id)}
              />
            ))}
          </>
        )}
      </SavedView>
    </Card>
  );
}
