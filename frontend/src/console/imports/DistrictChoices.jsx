import { Row } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { Section, Select } from '../kit/index.js';
import { matchOptions } from '../kit/options.js';

// The next ones come up as these are matched. A file with more has a wrong column, not odd spellings.
const AT_A_TIME = 40;

export function DistrictChoices({ checked, choices: { matched }, choose }) {
  const t = useT();
  const byKey = new Map(
    [...checked.unmatched.slice(0, AT_A_TIME), ...matched].map((spelling) => [spelling.key, spelling]),
  );
  if (byKey.size === 0) return null;

  function match(spelling, districtId) {
    const others = matched.filter(({ key }) => key !== spelling.key);
    choose({ matched: districtId ? [...others, { ...spelling, districtId }] : others });
  }
  return (
    <Section title={t('console.imports.unmatched')} hint={t('console.imports.unmatchedHint')}>
      <Row wrap gap="md" align="flex-end">
        {[...byKey.values()]
          .sort((a, b) => a.key.localeCompare(b.key))
          .map((spelling) => (
            <Select
              key={spelling.key}
              label={`${spelling.district}, ${spelling.state}`}
              hint={t('console.imports.rows', { count: spelling.rows })}
              width={250}
              noneLabel={t('console.imports.leaveOut')}
              options={matchOptions(t, spelling.stateId)}
              value={spelling.districtId}
              onChange={(districtId) => match(spelling, districtId)}
            />
          ))}
      </Row>
    </Section>
  );
}
