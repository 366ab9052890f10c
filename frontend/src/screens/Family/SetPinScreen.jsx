import { newPinSchema } from '@haatbaat/domain/family/rules.js';
import { Button, ErrorNotice, Screen } from '../../components/index.js';
import { useForm } from '../../hooks/useForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { setPin } from '../../services/family/household.js';
import { PinField } from './PinField.jsx';

export function SetPinScreen({ navigation }) {
  const t = useT();
  const { uid } = useSession();
  const form = useForm({
    schema: newPinSchema,
    initialValues: { pin: '', again: '' },
    async onSubmit({ pin }) {
      await setPin(uid, pin);
      navigation.goBack();
    },
  });
  return (
    <Screen footer={<Button icon="lock-closed-outline" label={t('common.save')} onPress={form.submit} />}>
      <PinField autoFocus label={t('family.pin')} hint={t('family.pinHint')} {...form.field('pin')} />
      <PinField label={t('family.pinAgain')} onSubmitEditing={form.submit} {...form.field('again')} />
      <ErrorNotice error={form.error} />
    </Screen>
  );
}
