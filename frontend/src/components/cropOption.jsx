import { cropName, cropWords } from '@haatbaat/domain/crops/index.js';
import { CropPicture } from './CropPicture.jsx';

/** A crop in a SelectSheet, where it is found by its name in any language. */
export const cropOption = (t, id) => ({
  value: id,
  label: cropName(t, id),
  words: cropWords(id),
  picture: <CropPicture crop={id} />,
});
