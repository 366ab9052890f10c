import { DefaultTheme } from '@react-navigation/native';
import { Header } from '../components/index.js';
import { colors } from '../constants/theme.js';

export const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.green },
};

export const documentTitle = {
  formatter: (options) => [options?.title, 'Haatbaat'].filter(Boolean).join(' · '),
};

export const screenOptions = {
  header: ({ navigation, options, back }) => (
    <Header title={options.title} onBack={back && navigation.goBack} actions={options.headerRight?.()} />
  ),
};
