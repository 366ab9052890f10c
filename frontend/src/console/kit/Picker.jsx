import { matcherFor } from '@haatbaat/domain/text/fold.js';
import { useId, useState } from 'react';
import { useT } from '../../i18n/language.js';
import { Input } from './Controls.jsx';

/** Type to find one of `{ value, label }` and act on it. A Select would act on the first letter typed. */
export function Picker({ options, onPick, ...input }) {
  const t = useT();
  const listId = useId();
  const [typed, setTyped] = useState('');
  const named = (text) => options.find(({ label }) => label.toLowerCase() === text.toLowerCase());

  function pick({ value }) {
    setTyped('');
    onPick(value);
  }

  // Typing and pasting have a type of their own; a choice from the list has none, or replaces the text.
  function onChange(text, { inputType = 'insertReplacementText' }) {
    if (inputType === 'insertReplacementText' && named(text)) pick(named(text));
    else setTyped(text);
  }

  function onKeyDown(event) {
    if (event.key !== 'Enter' || !typed) return;
    event.preventDefault();
    const matches = matcherFor(typed);
    const found = named(typed) ? [named(typed)] : options.filter(({ label }) => matches(label));
    if (found.length === 1) pick(found[0]);
  }

  return (
    <>
      <Input
        list={listId}
        placeholder={t('common.search')}
        value={typed}
        onChange={onChange}
        onKeyDown={onKeyDown}
        {...input}
      />
      <datalist id={listId}>
        {options.map(({ value, label }) => (
          <option key={value} value={label} />
        ))}
      </datalist>
    </>
  );
}
