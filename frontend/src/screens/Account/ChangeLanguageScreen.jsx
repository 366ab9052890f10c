import { ErrorNotice, Screen } from '../../components/index.js';
import { LanguageChoices } from '../../components/LanguageChoices.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { changeLanguage } from '../../services/account/settings.js';

export function ChangeLanguageScreen({ navigation }) {
  const session = useSession();
  const change = useAction(async (language) => {
    await changeLanguage(session, language);
    navigation.goBack();
  });
  return (
    <Screen>
      <ErrorNotice error={change.error} />
      <LanguageChoices value={useT().language} onChange={change.run} />
    </Screen>
  );
}
