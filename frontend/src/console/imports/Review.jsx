import { formatSize } from '@haatbaat/domain/files.js';
import { groupDigits } from '@haatbaat/domain/money.js';
import { ScrollView, StyleSheet } from 'react-native';
import {
  EmptyState,
  ErrorNotice,
  IconDisc,
  Notice,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../components/index.js';
import { colors, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { Action, Cell } from '../kit/index.js';
import { ColumnChoices } from './ColumnChoices.jsx';
import { Counts } from './Counts.jsx';
import { DateOrderChoices, DatesUnderstood } from './Dates.jsx';
import { DistrictChoices } from './DistrictChoices.jsx';
import { FileProblem } from './FileProblem.jsx';
import { DoubtfulRows, Problems } from './Problems.jsx';
import { useImport } from './useImport.js';

function Publishing({ progress }) {
  const t = useT();
  const label = t('console.imports.publishing', { percent: Math.round(progress * 100) });
  return (
    <Stack grow style={styles.alone}>
      <Text center variant="heading">
        {label}
      </Text>
      <ProgressBar label={label} fraction={progress} />
      <Text center variant="caption" color="secondary">
        {t('console.imports.safeAgain')}
      </Text>
    </Stack>
  );
}

/** What a file would change, the questions that it raises, and the button that publishes it. */
export function Review({ onLeave, ...source }) {
  const t = useT();
  const { kind, file } = source;
  const flow = useImport(source);
  const { checked, preview, publishing, published } = flow;
  const { refusal } = checked;
  const leftOut = new Set(checked.problems.map(({ line }) => line).filter(Boolean)).size;
  const anotherFile = { icon: 'folder-open-outline', label: t('console.imports.another'), onPress: onLeave };

  if (publishing.busy) return <Publishing progress={flow.progress} />;
  if (published) {
    return (
      <Stack grow style={styles.alone}>
        <Stack>
          <EmptyState
            icon="checkmark-circle-outline"
            title={t('console.imports.published')}
            hint={file.name}
            action={{ ...anotherFile, kind: 'secondary' }}
          />
        </Stack>
        <Counts counts={{ ...published, leftOut }} />
      </Stack>
    );
  }

  return (
    <>
      <Row style={styles.file}>
        <Stack grow>
          <Cell
            bold
            picture={<IconDisc name="document-text-outline" size={36} />}
            text={file.name}
            hint={formatSize(file.bytes.length)}
          />
        </Stack>
        <Action {...anotherFile} />
        <Action
          kind="primary"
          icon="cloud-upload-outline"
          label={t('console.imports.publish', { rows: groupDigits(checked.ready.length) })}
          disabled={!flow.canPublish}
          onPress={publishing.run}
        />
      </Row>
      <ScrollView contentContainerStyle={styles.body}>
        <ErrorNotice error={publishing.error ?? preview.error} />
        {publishing.error && <Text variant="caption">{t('console.imports.safeAgain')}</Text>}
        {refusal ? <FileProblem problem={refusal} /> : <Counts counts={{ ...preview.data, leftOut }} />}
        <DateOrderChoices {...flow} />
        <DatesUnderstood {...flow} />
        {kind.note && !refusal && <Notice text={t(kind.note)} />}
        <ColumnChoices columns={kind.columns} {...flow} />
        <DistrictChoices {...flow} />
        <DoubtfulRows {...flow} />
        <Problems {...flow} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  alone: { alignSelf: 'center', justifyContent: 'center', width: '100%', maxWidth: 720, padding: space.xl },
  file: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  body: { gap: space.xl, padding: space.lg },
});
