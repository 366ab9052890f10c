import { chunk } from '@haatbaat/domain/chunk.js';
import {
  Card,
  EmptyState,
  IconDisc,
  Row,
  SavedView,
  Screen,
  Stack,
  Text,
  UpdatedLabel,
} from '../../components/index.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { safetyNumberWith } from '../../services/chat/identity.js';
import { useChat, usePersonName } from './useChat.js';

const GROUPS_PER_LINE = 3;

export function SafetyNumberScreen({ route: { params } }) {
  const t = useT();
  const saved = useSaved(safetyNumberWith(useChat(), params.uid));
  const name = usePersonName(params.uid);
  return (
    <Screen>
      <UpdatedLabel onlyIfStale saved={saved} />
      <SavedView saved={saved}>
        {(groups) =>
          groups ? (
            <>
              <Stack align="center">
                <IconDisc name="shield-checkmark-outline" size={72} />
                <Text center>{t('chat.safety.compare', { name })}</Text>
              </Stack>
              <Card gap="sm">
                {chunk(groups, GROUPS_PER_LINE).map((line, row) => (
                  <Row wrap key={row} gap="xl" style={{ justifyContent: 'center', rowGap: 0 }}>
                    {line.map((digits, column) => (
                      <Text key={column} variant="title" script="Latin" color="greenDeep">
                        {digits}
                      </Text>
                    ))}
                  </Row>
                ))}
              </Card>
              <Text center variant="caption" color="secondary">
                {t('chat.safety.changes')}
              </Text>
            </>
          ) : (
            <EmptyState icon="key-outline" title={t('chat.safety.none', { name })} />
          )
        }
      </SavedView>
    </Screen>
  );
}
