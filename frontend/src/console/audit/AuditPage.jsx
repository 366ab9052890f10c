import { Pill } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { useMoment } from '../hooks/useMoment.js';
import { useParams } from '../hooks/useParams.js';
import { usePages } from '../hooks/useServer.js';
import { Cell, Page, PagedTable, Panel, SearchInput, Select } from '../kit/index.js';
import { AUDITED_ACTIONS } from '@haatbaat/domain/console/audit.js';
import { wordedOptions } from '../kit/options.js';

const OUTCOME_TONES = { done: 'good', refused: 'danger', unknown: 'warn' };

function useColumns(names) {
  const [t, moment] = [useT(), useMoment()];
  const nameOf = (uid) => names[uid] ?? t('common.formerMember');
  return [
    { title: t('console.when'), width: 170, draw: ({ at }) => moment(at) },
    {
      title: t('console.people.roles.operator'),
      draw: ({ operatorId }) => (operatorId ? nameOf(operatorId) : t('console.audit.script')),
    },
    {
      title: t('console.action'),
      draw: ({ action }) => <Cell bold lines={2} text={t(`console.actions.${action}`)} />,
    },
    {
      title: t('console.details'),
      flex: 2.2,
      draw: ({ memberId, subject, note }) => (
        <Cell lines={0} text={memberId ? nameOf(memberId) : subject} hint={note} />
      ),
    },
    {
      title: t('console.result'),
      width: 160,
      draw: ({ outcome }) => (
        <Pill dot tone={OUTCOME_TONES[outcome]} label={t(`console.audit.outcomes.${outcome}`)} />
      ),
    },
  ];
}

export function AuditPage() {
  const t = useT();
  const [{ search, action }, set] = useParams();
  const pages = usePages('audit', { search, action });
  const columns = useColumns(pages.query.data?.names);
  const filters = (
    <>
      <Select
        hideLabel
        label={t('console.action')}
        noneLabel={t('console.audit.anyAction')}
        width={220}
        options={wordedOptions(t, 'console.actions', AUDITED_ACTIONS)}
        value={action}
        onChange={(chosen) => set({ action: chosen })}
      />
      <SearchInput
        label={t('console.audit.search')}
        width={360}
        value={search}
        onSearch={(typed) => set({ search: typed })}
      />
    </>
  );
  return (
    <Page name="audit" actions={filters}>
      <Panel grow>
        <PagedTable
          label={t('console.pages.audit')}
          pages={pages}
          columns={columns}
          empty={{ icon: 'search-outline', title: t('common.noMatch'), hint: t('console.audit.hint') }}
        />
      </Panel>
    </Page>
  );
}
