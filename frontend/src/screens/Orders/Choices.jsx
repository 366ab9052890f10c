import { Icon, LinkRow, Stack } from '../../components/index.js';

/** Pick one of `{ value, icon, title, hint? }`, a row each. */
export function Choices({ label, options, value, onChange }) {
  return (
    <Stack role="radiogroup" aria-label={label}>
      {options.map(({ value: option, ...row }) => {
        const chosen = option === value;
        const mark = (
          <Icon
            name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={chosen ? 'green' : 'secondary'}
          />
        );
        return (
          <LinkRow
            key={option}
            role="radio"
            aria-checked={chosen}
            tone={chosen ? 'good' : 'neutral'}
            after={mark}
            onPress={() => onChange(option)}
            {...row}
          />
        );
      })}
    </Stack>
  );
}
