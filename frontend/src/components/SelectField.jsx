import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, MAX_INPUT_SCALE } from '../constants/theme.js';
import { useT } from '../i18n/language.js';
import { Field, fieldStyles } from './Field.jsx';
import { Icon } from './Icon.jsx';
import { SelectSheet } from './SelectSheet.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** A form field that opens a SelectSheet. */
export function SelectField({ label, icon, hint, error, placeholder, disabled, options, value, onChange }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');
  return (
    <Field label={label} icon={icon} hint={hint} error={error}>
      <Touchable
        label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[fieldStyles.box, error && fieldStyles.faulty, disabled && styles.disabled]}
      >
        {chosen?.picture}
        <Text
          color={chosen ? 'text' : 'secondary'}
          maxFontSizeMultiplier={MAX_INPUT_SCALE}
          style={styles.value}
        >
          {shown}
        </Text>
        <Icon name="chevron-down" size={20} color="secondary" />
      </Touchable>
      <SelectSheet
        visible={open}
        title={label}
        onClose={() => setOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  disabled: { backgroundColor: colors.hairline },
});
