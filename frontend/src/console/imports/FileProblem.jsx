import { Notice } from '../../components/index.js';
import { useT } from '../../i18n/language.js';

/** Why a whole file was refused. The cause is in the importer's own words, as on the command line. */
export function FileProblem({ problem }) {
  const t = useT();
  return <Notice tone="danger" text={`${t('console.imports.unusable')} ${problem.message}`} />;
}
