// The sheet on which a native speaker corrects our machine-made translations.
import { toCsv } from '@haatbaat/domain/imports/csv.js';
import { readTable } from '@haatbaat/domain/imports/table.js';
import { translationFault } from '@haatbaat/domain/locales/check.js';

const COLUMNS = {
  key: { names: ['Key'], required: true },
  english: { names: ['English'] },
  translation: { names: ['Translation'], required: true },
  correction: { names: ['Correction'], required: true },
  checked: { names: ['Checked'] },
};
const YES = /^(y|yes|true|ok|x|1|✓)$/i;

// A spreadsheet may change spacing and keep the apostrophe that stops a formula.
const looseForm = (text) => text.normalize().replace(/^'/, '').replace(/\s+/g, ' ').trim();

/** `checked` maps a key to the very text that a speaker approved, so an edited text counts as unchecked. */
export const writeSheet = ({ english, texts, checked }) =>
  toCsv([
    Object.values(COLUMNS).map(({ names }) => names[0]),
    ...Object.keys(english).map((key) => [
      key,
      english[key],
      texts[key],
      '',
      texts[key] && checked[key] === texts[key] ? 'yes' : '',
    ]),
  ]);

/** The `approved` texts by key, corrected or not, and the `problems` by line. */
export function readSheet(bytes, { english, texts, script }) {
  const { rows, problems } = readTable(bytes, COLUMNS);
  const approved = {};

  function faultOf({ key, translation, correction }) {
    if (!Object.hasOwn(english, key)) return 'there is no such key';
    if (correction) return translationFault(english[key], correction, script);
    return looseForm(translation) === looseForm(texts[key] ?? '')
      ? null
      : "the text differs from the app's; write a change under Correction";
  }

  for (const { line, values } of rows.filter(({ values }) => values.correction || YES.test(values.checked))) {
    const fault = faultOf(values);
    if (fault) problems.push({ line, message: `Line ${line}, ${values.key}: ${fault}.` });
    else approved[values.key] = values.correction.normalize() || texts[values.key];
  }
  return { approved, problems };
}
