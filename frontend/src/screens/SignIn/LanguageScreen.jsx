import { findLanguage } from '@haatbaat/domain/languages.js';
import { getLocales } from 'expo-localization';
import { useEffect } from 'react';
import { ErrorNotice, IconDisc, Row, Screen, Text } from '../../components/index.js';
import { LanguageChoices } from '../../components/LanguageChoices.jsx';
import { useAction } from '../../hooks/useAction.js';
import { chooseLanguage, showLanguage, useT } from '../../i18n/language.js';
import { useDevice } from '../../stores/device.js';
import { Masthead } from './Masthead.jsx';

export function LanguageScreen({ navigation }) {
  const t = useT();
  const chosen = useDevice((device) => device.language);
  const pick = useAction(async (code) => {
    await chooseLanguage(code);
    navigation.popTo('Phone');
  });

  // Until the member has chosen, ask in the phone's own language if it is one of ours.
  useEffect(() => {
    const ofPhone = findLanguage(getLocales()[0]?.languageCode);
    if (ofPhone && !useDevice.getState().language) showLanguage(ofPhone.code);
  }, []);

  return (
    <>
      <Masthead />
      <Screen>
        <Row gap="md">
          <IconDisc name="language" />
          <Text role="heading" variant="price">
            {t('signIn.chooseLanguage')}
          </Text>
        </Row>
        <ErrorNotice error={pick.error} />
        <LanguageChoices value={chosen} onChange={pick.run} />
      </Screen>
    </>
  );
}
