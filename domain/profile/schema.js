import { array, object } from 'yup';
import { CROP_IDS } from '../crops/index.js';
import { choice, fault, text } from '../fields.js';
import { placeFields } from '../places/fields.js';

export const MAX_CROPS = 20;

export const personName = () => text({ min: 2, max: 40 });

export const villageName = () => text({ min: 2, max: 60 });

export const profileSchema = object({
  name: personName(),
  village: villageName(),
  ...placeFields,
  crops: array(choice(CROP_IDS))
    .default([])
    .max(MAX_CROPS, fault('field/too-many', { max: MAX_CROPS })),
});
