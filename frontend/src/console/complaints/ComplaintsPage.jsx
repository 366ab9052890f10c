import { COMPLAINT_STATUSES } from '@haatbaat/domain/orders/schemas.js';
import { useT } from '../../i18n/language.js';
import { useMoment } from '../hooks/useMoment.js';
import { useParams } from '../hooks/useParams.js';
import { usePages } from '../hooks/useServer.js';
import { Cell, Page, PagedTable, Panel, Tabs } from '../kit/index.js';
import { wordedOptions } from '../kit/options.js';
import { ComplaintPane } from './ComplaintPane.jsx';

export function ComplaintsPage() {
  const [t, moment] = [useT(), useMoment()];
  const [{ status, open }, set] = useParams({ status: COMPLAINT_STATUSES });
  const pages = usePages('complaints', { status });
  const complaint = pages.rows.find(({ id }) => id === open);
  const columns = [
    {
      title: t('console.complaints.ticket'),
      width: 150,
      draw: ({ ticket, createdAt }) => <Cell bold text={ticket} hint={moment(createdAt)} />,
    },
    {
      title: t('console.details'),
      draw: ({ topic, text }) => <Cell text={t(`orders.complaint.topics.${topic}`)} hint={text} />,
    },
  ];
  return (
    <Page
      name="complaints"
      pane={complaint && <ComplaintPane complaint={complaint} onClose={() => set({ open: null })} />}
    >
      <Panel grow>
        <Tabs
          options={wordedOptions(t, 'console.states', COMPLAINT_STATUSES)}
          value={status}
          onChange={(chosen) => set({ status: chosen })}
        />
        <PagedTable
          label={t('console.pages.complaints')}
          pages={pages}
          columns={columns}
          openId={open}
          onOpen={({ id }) => set({ open: id })}
          empty={{
            icon: 'chatbox-ellipses-outline',
            title: t('console.nothingHere'),
            hint: t('console.complaints.hint'),
          }}
        />
      </Panel>
    </Page>
  );
}
