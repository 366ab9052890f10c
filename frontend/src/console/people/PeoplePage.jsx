import { PEOPLE_VIEWS } from '@haatbaat/domain/console/people.js';
import { tagName } from '@haatbaat/domain/forums/experts.js';
import { findLanguage } from '@haatbaat/domain/languages.js';
import { formatPhone } from '@haatbaat/domain/phone.js';
import { districtName } from '@haatbaat/domain/places/index.js';
import { Avatar, Pill, Row } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { useDialog } from '../hooks/useDialog.jsx';
import { useParams } from '../hooks/useParams.js';
import { usePages } from '../hooks/useServer.js';
import { Action, Cell, Page, PagedTable, Panel, SearchInput, Tabs } from '../kit/index.js';
import { wordedOptions } from '../kit/options.js';
import { RoleDialog } from './RoleDialog.jsx';
import { SuspensionDialog } from './SuspensionDialog.jsx';

const ROLE_TONES = { member: 'neutral', expert: 'good', operator: 'info' };

const columnsFor = (t, open) => [
  {
    title: t('console.member'),
    draw: ({ name, photoUrl, phone }) => (
      <Cell
        bold
        picture={<Avatar name={name} photoUrl={photoUrl} size={32} />}
        text={name ?? t('console.people.noProfile')}
        hint={formatPhone(phone)}
      />
    ),
  },
  {
    title: t('common.village'),
    flex: 0.6,
    draw: ({ village, districtId }) => (
      <Cell text={village} hint={districtId && districtName(t, districtId)} />
    ),
  },
  {
    title: t('console.people.role'),
    flex: 0.7,
    draw: ({ role, suspended }) =>
      suspended ? (
        <Pill dot tone="danger" label={t('console.people.views.suspended')} />
      ) : (
        <Pill dot tone={ROLE_TONES[role]} label={t(`console.people.roles.${role}`)} />
      ),
  },
  {
    title: t('console.people.tags'),
    draw: ({ expertTags, expertLanguages = [] }) => (
      <Cell
        lines={2}
        text={expertTags.map((tag) => tagName(t, tag)).join(', ')}
        hint={expertLanguages.map((code) => findLanguage(code).name).join(', ')}
      />
    ),
  },
  {
    title: t('console.action'),
    flex: 1.7,
    draw: (person) => (
      <Row wrap style={{ maxWidth: '100%' }}>
        <Action
          icon="ribbon-outline"
          label={t('console.actions.setRole')}
          onPress={() => open(RoleDialog, { person })}
        />
        {person.role !== 'operator' && (
          <Action
            icon={person.suspended ? 'arrow-undo-outline' : 'ban-outline'}
            label={t(`console.actions.${person.suspended ? 'reinstate' : 'suspend'}`)}
            onPress={() => open(SuspensionDialog, { person })}
          />
        )}
      </Row>
    ),
  },
];

export function PeoplePage() {
  const t = useT();
  const [{ view, phone }, set] = useParams({ view: PEOPLE_VIEWS });
  const pages = usePages('people', { view, phone });
  const [dialog, open] = useDialog();
  return (
    <Page
      name="people"
      actions={
        <SearchInput
          label={t('console.people.search')}
          width={360}
          value={phone}
          onSearch={(typed) => set({ phone: typed })}
        />
      }
    >
      <Panel grow>
        <Tabs
          options={wordedOptions(t, 'console.people.views', PEOPLE_VIEWS)}
          value={phone ? null : view}
          onChange={(chosen) => set({ view: chosen, phone: null })}
        />
        <PagedTable
          label={t('console.pages.people')}
          pages={pages}
          columns={columnsFor(t, open)}
          empty={{
            icon: 'people-outline',
            title: t(phone ? 'common.noMatch' : 'console.nothingHere'),
            hint: t('console.people.hint'),
          }}
        />
      </Panel>
      {dialog}
    </Page>
  );
}
