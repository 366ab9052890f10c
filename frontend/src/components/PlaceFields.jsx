import { districtName, districtsOf, stateName, STATES } from '@haatbaat/domain/places/index.js';
import { useMemo } from 'react';
import { useT } from '../i18n/language.js';
import { SelectField } from './SelectField.jsx';

// The English name is the hint, since many members have only a Latin keyboard.
const optionsOf = (t, places, nameOf) =>
  places
    .map(({ id, name }) => ({ value: id, label: nameOf(t, id), hint: name }))
    .sort((a, b) => (a.label < b.label ? -1 : 1));

/** The `stateId` and `districtId` fields of a useForm form. `prefix` is their path, such as `address.`. */
export function PlaceFields({ form, prefix = '' }) {
  const t = useT();
  const [statePath, districtPath] = [`${prefix}stateId`, `${prefix}districtId`];
  const state = form.field(statePath);
  const states = useMemo(() => optionsOf(t, STATES, stateName), [t]);
  const districts = useMemo(() => optionsOf(t, districtsOf(state.value), districtName), [t, state.value]);
  return (
    <>
      <SelectField
        label={t('common.state')}
        icon="map-outline"
        options={states}
        {...state}
        onChange={(stateId) =>
          stateId !== state.value && form.set({ [statePath]: stateId, [districtPath]: '' })
        }
      />
      <SelectField
        label={t('common.district')}
        icon="location-outline"
        options={districts}
        disabled={!state.value}
        placeholder={state.value ? undefined : t('common.stateFirst')}
        {...form.field(districtPath)}
      />
    </>
  );
}
