import { useNavigation } from '@react-navigation/native';
import { useT } from '../i18n/language.js';
import { EmptyState } from './EmptyState.jsx';

/** Stands in for what a link once led to, and offers the way back. Takes an EmptyState's props. */
export function Gone(props) {
  const t = useT();
  const navigation = useNavigation();
  const back = { label: t('common.goBack'), icon: 'arrow-back', onPress: navigation.goBack };
  return (
    <EmptyState
      icon="trail-sign-outline"
      tone="neutral"
      title={t('errors.item/gone')}
      action={navigation.canGoBack() && back}
      {...props}
    />
  );
}
