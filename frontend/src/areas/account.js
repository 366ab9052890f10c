import { ChangeLanguageScreen } from '../screens/Account/ChangeLanguageScreen.jsx';
import { DeleteAccountScreen } from '../screens/Account/DeleteAccountScreen.jsx';
import { HelpScreen } from '../screens/Account/HelpScreen.jsx';
import { HomeButtons } from '../screens/Account/HomeButtons.jsx';
import { PrivacyScreen, TermsScreen } from '../screens/Account/LegalScreens.jsx';
import { NoticeKindsScreen } from '../screens/Account/NoticeKindsScreen.jsx';
import { NoticesScreen } from '../screens/Account/NoticesScreen.jsx';
import { OtherPhonesScreen } from '../screens/Account/OtherPhonesScreen.jsx';
import { SettingsScreen } from '../screens/Account/SettingsScreen.jsx';
import { SetPinScreen } from '../screens/Family/SetPinScreen.jsx';

export default {
  HomeAction: HomeButtons,
  screens: {
    Notices: { getComponent: () => NoticesScreen, title: 'account.notices', path: 'notifications' },
    Settings: { getComponent: () => SettingsScreen, title: 'account.settings', path: 'settings' },
    ChangeLanguage: {
      getComponent: () => ChangeLanguageScreen,
      title: 'account.language',
      path: 'settings/language',
    },
    NoticeKinds: {
      getComponent: () => NoticeKindsScreen,
      title: 'account.notices',
      path: 'settings/notifications',
    },
    SetPin: { getComponent: () => SetPinScreen, title: 'family.pinLock', path: 'settings/pin' },
    OtherPhones: {
      getComponent: () => OtherPhonesScreen,
      title: 'account.otherPhones.title',
      path: 'settings/phones',
    },
    DeleteAccount: {
      getComponent: () => DeleteAccountScreen,
      title: 'account.deletion.title',
      path: 'settings/delete',
    },
    Help: { getComponent: () => HelpScreen, title: 'account.help.title', path: 'help' },
    Privacy: { getComponent: () => PrivacyScreen, title: 'account.privacy.title', path: 'privacy' },
    Terms: { getComponent: () => TermsScreen, title: 'account.terms.title', path: 'terms' },
  },
};
