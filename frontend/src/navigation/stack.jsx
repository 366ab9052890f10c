import { DefaultTheme } from '@react-navigation/native';
import { CrashGuard } from '../components/CrashGuard.jsx';
import { Header } from '../components/index.js';
import { colors } from '../constants/theme.js';

export const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.green },
};

export const documentTitle = {
  formatter: (options) => [options?.title, 'Haatbaat'].filter(Boolean).join(' · '),
};

export const screenLayout = ({ navigation, children }) => (
  <CrashGuard onBack={navigation.canGoBack() && navigation.goBack}>{children}</CrashGuard>
);

export const screenOptions = {
  header: ({ navigation, options, back }) => (
    <Header title={options.title} onBack={back && navigation.goBack} actions={options.headerRight?.()} />
  ),
};
