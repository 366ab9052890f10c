import { chunk } from '@haatbaat/domain/chunk.js';
import {
  Card,
  EmptyState,
  Gone,
  IconDisc,
  Row,
  SavedView,
  Screen,
  Stack,
  Text,
  UpdatedLabel,
} from '../../components/index.js';
import { LARGE_TEXT_SCALE } from '../../constants/theme.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useTextScale } from '../../hooks/useTextScale';
import { useT } from '../../i18n/language.js';
import { safetyNumberWith } from '../../services/chat/identity.js';
import { useChat, usePerson, usePersonName } from './useChat.js';

export function SafetyNumberScreen({ route: { params } }) {
  const t = useT();
  const saved = useSaved(safetyNumberWith(useChat(), params.uid));
  const name = usePersonName(params.uid);
  const person = usePerson(params.uid);
  const groupsPerLine = useTextScale() < LARGE_TEXT_SCALE ? 3 : 2;
  if (person && !person.name) return <Gone icon="person-outline" title={t('errors.friends/gone')} />;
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
                {chunk(groups, groupsPerLine).map((line, row) => (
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
