import { Logo, Row, Stack, Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';

export function Brand({ size }) {
  const t = useT();
  return (
    <Row gap="xs">
      <Logo size={size} />
      <Stack gap="none">
        <Text variant="heading" color="lime">
          {t('common.appName')}
        </Text>
        <Text variant="small" color="onForestSoft">
          {t('console.name')}
        </Text>
      </Stack>
    </Row>
  );
}
