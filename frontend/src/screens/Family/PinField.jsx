import { TextField } from '../../components/index.js';
import { digitStyles } from '../SignIn/Lead.jsx';

export function PinField(props) {
  return (
    <TextField
      secureTextEntry
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="off"
      inputStyle={digitStyles.code}
      {...props}
    />
  );
}
