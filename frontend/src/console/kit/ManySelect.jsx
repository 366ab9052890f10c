import { StyleSheet } from 'react-native';
import { Chip, Row } from '../../components/index.js';
import { colors, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { Checkbox, Labelled } from './Controls.jsx';
import { Picker } from './Picker.jsx';

const FEW = 8;

/** Any of `{ value, label }`: tick boxes for a few, and a search that adds chips for many. */
export function ManySelect({ label, hint, error, options, value: chosen = [], onChange }) {
  const t = useT();
  const isChosen = ({ value }) => chosen.includes(value);
  const set = (value, on) => onChange(on ? [...chosen, value] : chosen.filter((other) => other !== value));

  const ticks = () => (
    <Row wrap gap="none" style={styles.ticks}>
      {options.map((option) => (
        <Checkbox
          key={option.value}
          label={option.label}
          value={isChosen(option)}
          onChange={(on) => set(option.value, on)}
        />
      ))}
    </Row>
  );
  const chips = () => (
    <Row wrap>
      <Picker
        hideLabel
        label={label}
        width={170}
        options={options.filter((option) => !isChosen(option))}
        onPick={(value) => set(value, true)}
      />
      {options.filter(isChosen).map((option) => (
        <Chip
          key={option.value}
          role="button"
          label={option.label}
          aria-label={`${t('common.remove')}: ${option.label}`}
          after="close"
          onPress={() => set(option.value, false)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
  return (
    <Labelled label={label} hint={hint} error={error}>
      {options.length > FEW ? chips() : ticks()}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  ticks: { columnGap: space.lg },
  chip: { minHeight: 30, paddingHorizontal: 10, borderColor: colors.tint, backgroundColor: colors.tint },
});
