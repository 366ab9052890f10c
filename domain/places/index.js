import english from '../locales/en/places.json' with { type: 'json' };
import directory from './directory.json' with { type: 'json' };

const districtsByState = new Map(
  directory.map(({ state, districts }) => [
    String(state),
    districts.map((code) => ({ id: String(code), stateId: String(state), name: english.districts[code] })),
  ]),
);

/** A place's id is its code in the Local Government Directory. Lists are in English alphabetical order. */
export const STATES = [...districtsByState.keys()].map((id) => ({ id, name: english.states[id] }));
export const DISTRICTS = [...districtsByState.values()].flat();

const statesById = new Map(STATES.map((state) => [state.id, state]));
const districtsById = new Map(DISTRICTS.map((district) => [district.id, district]));

export const findState = (id) => statesById.get(id);
export const findDistrict = (id) => districtsById.get(id);
export const districtsOf = (stateId) => districtsByState.get(stateId) ?? [];

export const stateName = (t, id) => (statesById.has(id) ? t(`places.states.${id}`) : '');
export const districtName = (t, id) => (districtsById.has(id) ? t(`places.districts.${id}`) : '');
