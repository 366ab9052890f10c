import { string } from 'yup';
import { choice, fault } from '../fields.js';
import { findDistrict, STATES } from './index.js';

export const knownState = () => choice(STATES.map(({ id }) => id));

export const knownDistrict = () =>
  string()
    .required(fault('field/choose'))
    .test('district', fault('field/choose'), (id) => Boolean(findDistrict(id)));

/** The `stateId` and `districtId` fields of any form that names a place. */
export const placeFields = {
  stateId: knownState(),
  districtId: knownDistrict().test(
    'in-state',
    fault('field/choose'),
    (id, { parent }) => findDistrict(id)?.stateId === parent.stateId,
  ),
};
