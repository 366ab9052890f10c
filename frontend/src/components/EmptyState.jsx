import { UNREACHABLE } from '@haatbaat/domain/errors.js';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../constants/theme.js';
import { useT } from '../i18n/language.js';
import { Button } from './Button.jsx';
import { IconDisc } from './Icon.jsx';
import { Stack } from './Layout.jsx';
import { Text } from './Text.jsx';

/** Says why there is nothing here and what to do next. `action` is a Button's props. */
export function EmptyState({ icon, tone, title, hint, action }) {
  return (
    <Stack gap="sm" align="center" style={styles.state}>
      <IconDisc name={icon} size={72} tone={tone} />
      <Text center variant="heading">
        {title}
      </Text>
      {hint ? (
        <Text center color="secondary">
          {hint}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </Stack>
  );
}

export function NoMatch() {
  const t = useT();
  return <EmptyState icon="search-outline" title={t('common.noMatch')} hint={t('common.noMatchHint')} />;
}

export function ErrorState({ error, onRetry }) {
  const t = useT();
  const offline = error.code === UNREACHABLE;
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="warn"
      title={t(offline ? 'common.offline' : 'common.notLoaded')}
      hint={t.error(error)}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', kind: 'secondary', onPress: onRetry }}
    />
  );
}

export function Loading() {
  const t = useT();
  return (
    <Stack gap="sm" align="center" style={styles.state}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.green} />
      <Text aria-hidden color="secondary">
        {t('common.loading')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  action: { marginTop: space.sm, maxWidth: '100%' },
});
