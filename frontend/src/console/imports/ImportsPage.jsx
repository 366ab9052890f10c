import { templateFor } from '@haatbaat/domain/imports/csv.js';
import { useState } from 'react';
import { useT } from '../../i18n/language.js';
import { useParams } from '../hooks/useParams.js';
import { useLookup } from '../hooks/useServer.js';
import { downloadCsv } from '../kit/download.js';
import { Action, Loaded, Page, Panel, Tabs } from '../kit/index.js';
import { wordedOptions } from '../kit/options.js';
import { FileDrop } from './FileDrop.jsx';
import { KINDS } from './kinds.js';
import { Review } from './Review.jsx';

const KIND_NAMES = Object.keys(KINDS);

/** Looks the matches up for each file, so that those made for the last one count. */
function ReviewWithMatches(props) {
  return (
    <Loaded query={useLookup('districtMatches')}>
      {(matches) => <Review savedMatches={matches} {...props} />}
    </Loaded>
  );
}

function Flow({ kind }) {
  const [file, setFile] = useState(null);
  if (!file) return <FileDrop kind={kind} onFile={setFile} />;
  return <ReviewWithMatches kind={kind} file={file} onLeave={() => setFile(null)} />;
}

export function ImportsPage() {
  const t = useT();
  const [{ kind }, set] = useParams({ kind: KIND_NAMES });
  const downloadTemplate = () => downloadCsv(`${kind}-template`, templateFor(KINDS[kind].columns));
  return (
    <Page
      name="imports"
      actions={
        <Action icon="download-outline" label={t('console.imports.template')} onPress={downloadTemplate} />
      }
    >
      <Panel grow>
        <Tabs
          options={wordedOptions(t, 'console.imports.kinds', KIND_NAMES)}
          value={kind}
          onChange={(chosen) => set({ kind: chosen })}
        />
        <Flow key={kind} kind={KINDS[kind]} />
      </Panel>
    </Page>
  );
}
