import { districtsOf, STATES } from '@haatbaat/domain/places/index.js';
import { matchState } from '@haatbaat/domain/places/match.js';
import { Row } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { Input, Section, Select } from '../kit/index.js';

const WIDTH = 250;
const distinct = (...lists) => [...new Set(lists.flat())];

/** Names are offered as the directory spells them, since they go in as if the file had held them. */
function placesFor(field, supplied) {
  if (field === 'state') return STATES;
  return field === 'district' && supplied.state ? districtsOf(matchState(supplied.state)) : null;
}

function Supplied({ columns, checked, choices: { supplied }, choose }) {
  const t = useT();
  const fields = Object.keys(columns).filter((field) => checked.missing.includes(field) || field in supplied);
  if (fields.length === 0) return null;
  return (
    <Section title={t('console.imports.lacks')} hint={t('console.imports.lacksHint')}>
      <Row wrap gap="md">
        {fields.map((field) => {
          const places = placesFor(field, supplied);
          const control = {
            label: columns[field].names[0],
            width: WIDTH,
            value: supplied[field],
            onChange: (value) => choose({ supplied: { ...supplied, [field]: value } }),
          };
          if (!places) return <Input key={field} type={field === 'date' ? 'date' : 'text'} {...control} />;
          return (
            <Select
              key={field}
              options={places.map(({ name }) => ({ value: name, label: name }))}
              {...control}
            />
          );
        })}
      </Row>
    </Section>
  );
}

function Pointed({ columns, checked, choices: { pointed }, choose }) {
  const t = useT();
  const headings = distinct(checked.unrecognised, Object.values(pointed)).sort();
  if (headings.length === 0) return null;
  const fieldOf = (heading) => Object.keys(pointed).find((field) => pointed[field] === heading);

  function point(heading, field) {
    const others = Object.entries(pointed).filter(([, other]) => other !== heading);
    choose({ pointed: Object.fromEntries(field ? [...others, [field, heading]] : others) });
  }
  return (
    <Section title={t('console.imports.unrecognised')} hint={t('console.imports.unrecognisedHint')}>
      <Row wrap gap="md" align="flex-end">
        {headings.map((heading) => (
          <Select
            key={heading}
            label={heading}
            width={WIDTH}
            noneLabel={t('console.imports.leaveOut')}
            options={Object.entries(columns).map(([value, { names }]) => ({ value, label: names[0] }))}
            value={fieldOf(heading)}
            onChange={(field) => point(heading, field)}
          />
        ))}
      </Row>
    </Section>
  );
}

export function ColumnChoices(flow) {
  return (
    <>
      <Pointed {...flow} />
      <Supplied {...flow} />
    </>
  );
}
