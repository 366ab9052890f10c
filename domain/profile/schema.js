import { array, object, string } from 'yup';
import { CROP_IDS } from '../crops/index.js';
import { choice, fault, text } from '../fields.js';
import { findDistrict, STATES } from '../places/index.js';

export const MAX_CROPS = 20;

export const personName = () => text({ min: 2, max: 40 });

/** The `stateId` and `districtId` fields of any form that names a place. */
export const placeFields = {
  stateId: choice(STATES.map(({ id }) => id)),
  districtId: string()
    .required(fault('field/choose'))
    .test(
      'in-state',
      fault('field/choose'),
      (id, { parent }) => findDistrict(id)?.stateId === parent.stateId,
    ),
};

export const profileSchema = object({
  name: personName(),
  village: text({ min: 2, max: 60 }),
  ...placeFields,
  crops: array(choice(CROP_IDS))
    .default([])
    .max(MAX_CROPS, fault('field/too-many', { max: MAX_CROPS })),
});
