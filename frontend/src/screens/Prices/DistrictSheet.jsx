import { districtName, districtsOf, findDistrict, stateName } from '@haatbaat/domain/places/index.js';
import { statesNear } from '@haatbaat/domain/prices/nearby.js';
import { useMemo } from 'react';
import { Icon, SelectSheet } from '../../components/index.js';
import { useMember } from '../../hooks/useMember.js';
import { useT } from '../../i18n/language.js';

/** Every district: the member's own, the rest of their state, and then state by state outwards. */
export function DistrictSheet(props) {
  const t = useT();
  const { districtId: homeId } = useMember().profile;
  const options = useMemo(() => {
    const home = findDistrict(homeId);
    const outwards = [home.stateId, ...statesNear(home.stateId)].flatMap(districtsOf);
    return [...new Set([home, ...outwards])].map(({ id, stateId, name }) => ({
      value: id,
      label: districtName(t, id),
      hint: stateName(t, stateId),
      words: [name],
      picture: id === homeId && <Icon name="home" color="green" />,
    }));
  }, [t, homeId]);
  return <SelectSheet visible title={t('prices.otherDistrict')} options={options} {...props} />;
}
