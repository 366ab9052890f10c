import { useT } from '../../i18n/language.js';
import { useDialog } from '../hooks/useDialog.jsx';
import { useParams } from '../hooks/useParams.js';
import { Action, Page, Panel, Tabs } from '../kit/index.js';
import { CropForumsAction } from './CropForumsAction.jsx';
import { ForumDialog } from './ForumDialog.jsx';
import { ForumsTable, WaitingQuestions } from './ForumTables.jsx';

export function ForumsPage() {
  const t = useT();
  const [{ view }, set] = useParams({ view: ['all', 'waiting'] });
  const [dialog, open] = useDialog();
  const edit = (forum) => open(ForumDialog, { forum });
  const views = [
    { value: 'all', label: t('console.pages.forums') },
    { value: 'waiting', label: t('console.today.work.waitingQuestions') },
  ];
  const actions = (
    <>
      <CropForumsAction />
      <Action kind="primary" icon="add" label={t('console.add')} onPress={edit} />
    </>
  );
  return (
    <Page name="forums" actions={actions}>
      <Panel grow>
        <Tabs options={views} value={view} onChange={(chosen) => set({ view: chosen })} />
        {view === 'all' ? <ForumsTable onOpen={edit} /> : <WaitingQuestions open={open} />}
      </Panel>
      {dialog}
    </Page>
  );
}
