import { ChangeLanguageScreen } from '../screens/Account/ChangeLanguageScreen.jsx';
import { DeleteAccountScreen } from '../screens/Account/DeleteAccountScreen.jsx';
import { HelpScreen } from '../screens/Account/HelpScreen.jsx';
import { HomeButtons } from '../screens/Account/HomeButtons.jsx';
import { PrivacyScreen, TermsScreen } from '../screens/Account/LegalScreens.jsx';
import { NoticeKindsScreen } from '../screens/Account/NoticeKindsScreen.jsx';
import { NoticesScreen } from '../screens/Account/NoticesScreen.jsx';
import { SettingsScreen } from '../screens/Account/SettingsScreen.jsx';
import { SetPinScreen } from '../screens/Family/SetPinScreen.jsx';

export default {
  HomeAction: HomeButtons,
  screens: {
    Notices: { component: NoticesScreen, title: 'account.notices', path: 'notifications' },
    Settings: { component: SettingsScreen, title: 'account.settings', path: 'settings' },
    ChangeLanguage: { component: ChangeLanguageScreen, title: 'account.language', path: 'settings/language' },
    NoticeKinds: { component: NoticeKindsScreen, title: 'account.notices', path: 'settings/notifications' },
    SetPin: { component: SetPinScreen, title: 'family.pinLock', path: 'settings/pin' },
    DeleteAccount: {
      component: DeleteAccountScreen,
      title: 'account.deletion.title',
      path: 'settings/delete',
    },
    Help: { component: HelpScreen, title: 'account.help.title', path: 'help' },
    Privacy: { component: PrivacyScreen, title: 'account.privacy.title', path: 'privacy' },
    Terms: { component: TermsScreen, title: 'account.terms.title', path: 'terms' },
  },
};
