import { AppError } from '@haatbaat/domain/errors.js';
import { text } from '@haatbaat/domain/fields.js';
import { findDistrict, findState } from '@haatbaat/domain/places/index.js';
import { boolean, object } from 'yup';
import { useToday } from '../../hooks/useNow.js';
import { useSendForm } from '../hooks/useSendForm.js';

const schemaOf = (columns) =>
  object({
    accepted: boolean(),
    ...Object.fromEntries(
      Object.entries(columns).map(([field, { required }]) => [
        field,
        text({ min: required ? 1 : 0, max: 200 }),
      ]),
    ),
  });

/** A form for one row of a district. The importer's `read` judges it, as it would a line of a file. */
export function useTypedRow({ route, columns, read, districtId, values, onDone }) {
  const today = useToday();
  const district = findDistrict(districtId);
  const cells = Object.entries(values).map(([field, value]) => [field, String(value ?? '')]);

  function toInput({ accepted, ...typed }) {
    const { ready, problems } = read(typed, { today, accepts: () => accepted });
    if (ready.length === 0) throw new AppError('import/row', problems[0]);
    return {
      rows: ready,
      source: [typed.district, typed.market, typed.commodity, typed.date].filter(Boolean).join(', '),
    };
  }
  return useSendForm(route, {
    schema: schemaOf(columns),
    initialValues: {
      state: findState(district.stateId).name,
      district: district.name,
      date: today,
      ...Object.fromEntries(cells),
    },
    toInput,
    onDone,
  });
}
