import { findLanguage, inAnyLanguage } from '@haatbaat/domain/languages.js';
import { MEDIA_KINDS } from '@haatbaat/domain/media/catalogue.js';
import { useT } from '../../i18n/language.js';
import { KIND_LOOKS } from '../../screens/Media/kinds.js';
import { useDialog } from '../hooks/useDialog.jsx';
import { useParams } from '../hooks/useParams.js';
import { usePages } from '../hooks/useServer.js';
import { Action, Page, Panel, Tabs } from '../kit/index.js';
import { wordedOptions } from '../kit/options.js';
import { EpisodeDialog, MediaDialog, TestPlayDialog } from './MediaDialogs.jsx';
import { PublishedTable } from './PublishedTable.jsx';

const testColumn = (t, open) => ({
  title: t('console.publishing.stream'),
  draw: (item) => (
    <Action
      kind="secondary"
      icon="play"
      label={t('console.publishing.testPlay')}
      onPress={() => open(TestPlayDialog, { item })}
    />
  ),
});

function Episodes({ showId, title, onBack }) {
  const t = useT();
  const [dialog, open] = useDialog();
  const edit = (episode) => open(EpisodeDialog, { showId, episode });
  return (
    <Page
      name="media"
      inside={{ title, onBack }}
      actions={<Action kind="primary" icon="add" label={t('console.add')} onPress={edit} />}
    >
      <Panel grow>
        <PublishedTable
          label={t('console.publishing.episodes')}
          icon={KIND_LOOKS.podcast.icon}
          pages={usePages('episodes', { showId })}
          columns={[testColumn(t, open)]}
          removal={{ route: 'removeEpisode', input: { showId } }}
          onEdit={edit}
        />
      </Panel>
      {dialog}
    </Page>
  );
}

export function MediaPage() {
  const t = useT();
  const [{ kind, show: showId }, set] = useParams({ kind: MEDIA_KINDS });
  const pages = usePages('media', { kind });
  const [dialog, open] = useDialog();
  const edit = (item) => open(MediaDialog, { kind, item });
  const episodes = t('console.publishing.episodes');

  if (showId) {
    const show = pages.rows.find(({ id }) => id === showId);
    return (
      <Episodes
        showId={showId}
        title={show ? inAnyLanguage(show.title, t.language) : episodes}
        onBack={() => set({ show: null })}
      />
    );
  }
  const columns = [
    { title: t('console.language'), flex: 0.6, draw: ({ language }) => findLanguage(language).name },
    kind === 'podcast'
      ? {
          title: episodes,
          draw: ({ id }) => (
            <Action kind="secondary" icon="list" label={episodes} onPress={() => set({ show: id })} />
          ),
        }
      : testColumn(t, open),
  ];
  return (
    <Page name="media" actions={<Action kind="primary" icon="add" label={t('console.add')} onPress={edit} />}>
      <Panel grow>
        <Tabs
          options={wordedOptions(t, 'media.kinds', MEDIA_KINDS)}
          value={kind}
          onChange={(chosen) => set({ kind: chosen })}
        />
        <PublishedTable
          label={t('console.pages.media')}
          icon={KIND_LOOKS[kind].icon}
          pages={pages}
          columns={columns}
          removal={{ route: 'removeMedia' }}
          onEdit={edit}
        />
      </Panel>
      {dialog}
    </Page>
  );
}
