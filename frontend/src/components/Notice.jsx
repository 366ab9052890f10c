import { isPermissionRefusal, UNREACHABLE } from '@haatbaat/domain/errors.js';
import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../constants/theme.js';
import { useT } from '../i18n/language.js';
import { openPermissionSettings } from '../services/device/permissionSettings';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { Row, Stack } from './Layout.jsx';
import { Text } from './Text.jsx';

export const TONE_ICONS = {
  good: 'checkmark-circle',
  warn: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};

/** A message inside a screen. `action` is a Button's props. */
export function Notice({ tone = 'info', icon = TONE_ICONS[tone], text, action, style }) {
  return (
    <Stack
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].ground }, style]}
    >
      <Row align="flex-start">
        <Icon name={icon} size={20} color={tone} />
        <Text variant="caption" color={tone}>
          {text}
        </Text>
      </Row>
      {action && <Button compact kind="secondary" {...action} />}
    </Stack>
  );
}

/** Words an error, or draws nothing without one. A refused permission gets its way to Settings. */
export function ErrorNotice({ error, action, style }) {
  const t = useT();
  if (!error) return null;
  const settings = isPermissionRefusal(error) && {
    label: t('common.openSettings'),
    icon: 'settings-outline',
    onPress: openPermissionSettings,
  };
  const icon = error.code === UNREACHABLE ? 'cloud-offline' : undefined;
  return <Notice tone="danger" icon={icon} text={t.error(error)} action={settings || action} style={style} />;
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.control },
});
