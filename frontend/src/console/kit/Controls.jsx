// The browser's own controls, which bring type-ahead, a calendar and every key that an operator expects.
import { useState } from 'react';
import { Stack, Text } from '../../components/index.js';
import { colors, radius, space, type } from '../../constants/theme.js';
import { fontStyle } from '../../i18n/fonts.js';
import { useScript, useT } from '../../i18n/language.js';
import { CONTROL_HEIGHT } from './Action.jsx';

export function Labelled({ label, hint, error, grow, width, children }) {
  return (
    <Stack gap="xs" grow={grow} style={{ width }}>
      {label ? (
        <Text bold variant="caption" color="body">
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="small" color={error ? 'danger' : 'secondary'}>
          {error || hint}
        </Text>
      ) : null}
    </Stack>
  );
}

function Control({ as: Element, label, hideLabel, hint, error, grow, width, value, onChange, ...props }) {
  const look = {
    ...box,
    ...fontStyle(useScript(), false),
    borderColor: error ? colors.danger : colors.inputBorder,
    outlineColor: error ? colors.danger : colors.green,
  };
  return (
    <Labelled label={!hideLabel && label} hint={hint} error={error} grow={grow} width={width}>
      <Element
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value, event.nativeEvent)}
        style={props.disabled ? { ...look, backgroundColor: colors.hairline } : look}
        {...props}
      />
    </Labelled>
  );
}

/** With `rows` it takes several lines. */
export function Input(props) {
  return <Control as={props.rows ? 'textarea' : 'input'} autoComplete="off" {...props} />;
}

/** One of `{ value, label }`. With `noneLabel`, choosing nothing is a choice too. */
export function Select({ options, noneLabel, ...props }) {
  const t = useT();
  return (
    <Control as="select" {...props}>
      <option value="" hidden={!noneLabel}>
        {noneLabel ?? t('common.choose')}
      </option>
      {options.map(({ value, label }) => (
        <option key={value} value={value}>
          {label}
        </option>
      ))}
    </Control>
  );
}

/** Searches on Enter, and again when it is emptied. */
export function SearchInput({ label, value = '', onSearch, width = 300 }) {
  const [{ typed, searched }, setText] = useState({ typed: value, searched: value });
  if (searched !== value) setText({ typed: value, searched: value });

  function onChange(text) {
    setText({ typed: text, searched });
    if (!text) onSearch('');
  }
  return (
    <Input
      hideLabel
      type="search"
      label={label}
      placeholder={label}
      width={width}
      value={typed}
      onChange={onChange}
      onKeyDown={({ key }) => key === 'Enter' && onSearch(typed.trim())}
    />
  );
}

export function Checkbox({ label, hideLabel, value, onChange, autoFocus }) {
  return (
    <label style={tickRow} onClick={(event) => event.stopPropagation()}>
      <input
        type="checkbox"
        autoFocus={autoFocus}
        aria-label={label}
        checked={Boolean(value)}
        onChange={(event) => onChange(event.target.checked)}
        style={tick}
      />
      {!hideLabel && <Text variant="caption">{label}</Text>}
    </label>
  );
}

const box = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: CONTROL_HEIGHT,
  padding: '6px 10px',
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radius.chip,
  backgroundColor: colors.card,
  color: colors.text,
  fontFamily: 'Segoe UI, Roboto, Helvetica, Arial, sans-serif',
  fontSize: type.caption.fontSize,
  lineHeight: 1.5,
  resize: 'vertical',
};
const tickRow = { display: 'flex', alignItems: 'center', gap: space.sm, minHeight: 28, cursor: 'pointer' };
const tick = {
  flexShrink: 0,
  width: 18,
  height: 18,
  margin: 0,
  accentColor: colors.green,
  cursor: 'pointer',
};
