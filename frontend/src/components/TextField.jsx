import { startTransition, useOptimistic, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, MAX_INPUT_SCALE, space, TOUCH_TARGET, type } from '../constants/theme.js';
import { scaledText } from '../hooks/useTextScale';
import { fontStyle } from '../i18n/fonts.js';
import { useScript, useT } from '../i18n/language.js';
import { IconButton } from './Button.jsx';
import { Field, fieldStyles } from './Field.jsx';
import { Icon } from './Icon.jsx';
import { MaxTextScale } from './Text.jsx';

/** A text input. `before` and `after` sit inside its box. With `hideLabel`, only screen readers get the label. */
export function TextField({
  label,
  hideLabel,
  icon,
  hint,
  error,
  value,
  onChange,
  before,
  after,
  style,
  inputStyle,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  const font = fontStyle(useScript(), false);
  return (
    <Field label={hideLabel ? null : label} icon={icon} hint={hint} error={error} style={style}>
      <View style={[fieldStyles.box, focused && fieldStyles.focused, error && fieldStyles.faulty]}>
        <MaxTextScale value={MAX_INPUT_SCALE}>{before}</MaxTextScale>
        <TextInput
          aria-label={label}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={MAX_INPUT_SCALE}
          style={scaledText(
            [styles.input, font, props.multiline && styles.multiline, inputStyle],
            MAX_INPUT_SCALE,
          )}
          {...props}
        />
        <MaxTextScale value={MAX_INPUT_SCALE}>{after}</MaxTextScale>
      </View>
    </Field>
  );
}

/** A letter shows at once, and the list that it narrows is drawn between keystrokes. */
export function SearchBox({ label, value, onChange, ...props }) {
  const t = useT();
  const [typed, showTyped] = useOptimistic(value);
  const change = (text) =>
    startTransition(() => {
      showTyped(text);
      onChange(text);
    });
  const clear = (
    <IconButton
      icon="close-circle"
      color="secondary"
      label={t('common.clear')}
      onPress={() => change('')}
      style={styles.clear}
    />
  );
  return (
    <TextField
      hideLabel
      label={label ?? t('common.search')}
      placeholder={label ?? t('common.search')}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={typed}
      onChange={change}
      before={<Icon name="search" size={20} color="secondary" />}
      after={typed ? clear : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: type.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 120,
    paddingVertical: space.md,
    lineHeight: type.body.lineHeight,
    textAlignVertical: 'top',
  },
  clear: { marginRight: -space.md },
});
