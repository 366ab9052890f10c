import { pinSchema } from '@haatbaat/domain/family/rules.js';
import { Button, ErrorNotice, Screen } from '../../components/index.js';
import { useForm } from '../../hooks/useForm.js';
import { usePhone } from '../../hooks/usePhone.js';
import { useT } from '../../i18n/language.js';
import { checkPin } from '../../services/family/household.js';
import { Lead } from '../SignIn/Lead.jsx';
import { PinField } from './PinField.jsx';

export function PinScreen({ navigation, route }) {
  const t = useT();
  const { uid, name } = route.params;
  const { accounts } = usePhone();
  const form = useForm({
    schema: pinSchema,
    initialValues: { pin: '' },
    submitWhenValid: true,
    async onSubmit({ pin }) {
      form.set({ pin: '' });
      await checkPin(uid, pin);
      await accounts.open(uid);
    },
  });
  return (
    <Screen>
      <Lead icon="lock-closed-outline" title={name} />
      <PinField autoFocus label={t('family.pin')} onSubmitEditing={form.submit} {...form.field('pin')} />
      <ErrorNotice error={form.error} />
      <Button
        kind="plain"
        icon="chatbox-ellipses-outline"
        label={t('family.forgotPin')}
        onPress={() => navigation.navigate('Language')}
      />
    </Screen>
  );
}
