import { findLanguage } from '@haatbaat/domain/languages.js';
import { Button, ErrorNotice, Screen, Text, TextField } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { digitStyles, Lead } from './Lead.jsx';
import { usePhoneStep } from './useSignIn.js';

const COUNTRY_CODE = '+91';

export function PhoneScreen({ navigation }) {
  const t = useT();
  const form = usePhoneStep((sent) => navigation.navigate('Code', sent));
  return (
    <Screen
      footer={
        <Button
          icon="chatbox-ellipses-outline"
          label={t('signIn.sendCode')}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Lead icon="phone-portrait-outline" title={t('signIn.phoneTitle')} hint={t('signIn.phoneHint')} />
      <TextField
        label={t('common.mobile')}
        inputMode="tel"
        autoComplete="tel"
        before={
          <Text variant="price" color="body" style={{ flexShrink: 0 }}>
            {COUNTRY_CODE}
          </Text>
        }
        inputStyle={digitStyles.number}
        onSubmitEditing={form.submit}
        {...form.field('phone')}
      />
      <ErrorNotice error={form.error} />
      <Button
        compact
        kind="secondary"
        icon="language"
        label={findLanguage(t.language).name}
        spokenLabel={t('signIn.chooseLanguage')}
        onPress={() => navigation.navigate('Language')}
      />
    </Screen>
  );
}
