import { REPORT_STATUSES } from '@haatbaat/domain/reports/schema.js';
import { useT } from '../../i18n/language.js';
import { useMoment } from '../hooks/useMoment.js';
import { useParams } from '../hooks/useParams.js';
import { usePages } from '../hooks/useServer.js';
import { Cell, Page, PagedTable, Panel, Tabs } from '../kit/index.js';
import { wordedOptions } from '../kit/options.js';
import { ReportPane } from './ReportPane.jsx';

export function ReportsPage() {
  const [t, moment] = [useT(), useMoment()];
  const [{ status, open }, set] = useParams({ status: REPORT_STATUSES });
  const pages = usePages('reports', { status });
  const { members, suspendedIds } = pages.query.data ?? {};
  const authorOf = ({ authorId: id }) => ({
    id,
    name: t('common.formerMember'),
    ...members[id],
    suspended: suspendedIds.includes(id),
  });
  const report = pages.rows.find(({ id }) => id === open);

  const columns = [
    {
      title: t('console.details'),
      flex: 2,
      draw: ({ kind, content }) => (
        <Cell bold text={t(`console.reports.kinds.${kind}`)} hint={content?.title ?? content?.text} />
      ),
    },
    { title: t('console.member'), draw: (row) => authorOf(row).name },
    {
      title: t('console.reason'),
      flex: 1.4,
      draw: ({ reasons, changedAt }) => (
        <Cell
          text={Object.keys(reasons)
            .map((reason) => t(`friends.reasons.${reason}`))
            .join(', ')}
          hint={moment(changedAt)}
        />
      ),
    },
    { title: t('console.pages.reports'), width: 90, end: true, draw: ({ count }) => count },
  ];
  return (
    <Page
      name="reports"
      pane={
        report && (
          <ReportPane
            key={open}
            report={report}
            author={authorOf(report)}
            onClose={() => set({ open: null })}
          />
        )
      }
    >
      <Panel grow>
        <Tabs
          options={wordedOptions(t, 'console.states', REPORT_STATUSES)}
          value={status}
          onChange={(chosen) => set({ status: chosen })}
        />
        <PagedTable
          label={t('console.pages.reports')}
          pages={pages}
          columns={columns}
          openId={open}
          onOpen={({ id }) => set({ open: id })}
          empty={{ icon: 'flag-outline', title: t('console.nothingHere'), hint: t('console.reports.hint') }}
        />
      </Panel>
    </Page>
  );
}
