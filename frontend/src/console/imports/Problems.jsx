import { toCsv } from '@haatbaat/domain/imports/csv.js';
import { byLine } from '@haatbaat/domain/imports/problems.js';
import { StyleSheet } from 'react-native';
import { useT } from '../../i18n/language.js';
import { useLocalPages } from '../hooks/useLocalPages.js';
import { downloadCsv } from '../kit/download.js';
import { Action, PagedTable, Panel, Section } from '../kit/index.js';

const isDoubtful = ({ code }) => code === 'doubtful';

function ProblemTable({ title, hint, action, problems, ...table }) {
  const t = useT();
  const pages = useLocalPages(
    problems.map((problem) => ({ ...problem, id: `${problem.line} ${problem.message}` })),
  );
  if (problems.length === 0) return null;
  const columns = [
    { title: t('console.imports.line'), width: 60, draw: ({ line }) => line },
    { title: t('console.reason'), draw: ({ message }) => message },
  ];
  return (
    <Section title={`${title} (${problems.length})`} hint={hint} action={action}>
      <Panel style={styles.list}>
        <PagedTable label={title} pages={pages} columns={columns} {...table} />
      </Panel>
    </Section>
  );
}

/** An accepted row is no longer a problem to the importer, but stays here so that it can be dropped again. */
export function DoubtfulRows({ checked, choices: { accepted }, choose }) {
  const t = useT();
  const acceptedLines = new Set(accepted.map(({ line }) => line));
  const has = ({ line }) => acceptedLines.has(line);
  const doubts = [
    ...accepted,
    ...checked.problems.filter((problem) => isDoubtful(problem) && !has(problem)),
  ].sort(byLine);
  const selection = {
    has,
    set: (doubt, on) =>
      choose({ accepted: on ? [...accepted, doubt] : accepted.filter(({ line }) => line !== doubt.line) }),
    setAll: (on) => choose({ accepted: on ? doubts : [] }),
  };
  return (
    <ProblemTable
      title={t('console.imports.doubtful')}
      hint={t('console.imports.doubtfulHint')}
      problems={doubts}
      selection={selection}
      nameOf={({ line }) => `${t('console.imports.line')} ${line}`}
    />
  );
}

export function Problems({ checked: { problems } }) {
  const t = useT();
  const download = () =>
    downloadCsv(
      'problems',
      toCsv([
        [t('console.imports.line'), t('console.reason')],
        ...problems.map(({ line, message }) => [line, message]),
      ]),
    );
  return (
    <ProblemTable
      title={t('console.imports.problems')}
      hint={t('console.imports.problemsHint')}
      action={<Action icon="download-outline" label={t('console.exportCsv')} onPress={download} />}
      problems={problems.filter((problem) => !isDoubtful(problem))}
    />
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 320 },
});
