import { findDistrict } from '@haatbaat/domain/places/index.js';
import { useT } from '../../i18n/language.js';
import { useParams } from '../hooks/useParams.js';
import { LinkAction, Page, Panel, Picker, Tabs } from '../kit/index.js';
import { matchOptions, wordedOptions } from '../kit/options.js';
import { DistrictBoard } from './DistrictBoard.jsx';
import { DistrictsTable, MatchesTable } from './DistrictTables.jsx';

const VIEWS = ['all', 'stale', 'matches'];

export function PricesPage() {
  const t = useT();
  const [{ view, district }, set] = useParams({ view: VIEWS });
  const openDistrict = (id) => set({ district: id });
  if (findDistrict(district))
    return <DistrictBoard districtId={district} onBack={() => openDistrict(null)} />;

  const actions = (
    <>
      <Picker
        hideLabel
        label={t('common.district')}
        placeholder={t('console.prices.openDistrict')}
        width={300}
        options={matchOptions(t)}
        onPick={openDistrict}
      />
      <LinkAction
        kind="primary"
        icon="cloud-upload-outline"
        label={t('console.pages.imports')}
        page="imports"
        params={{ kind: 'prices' }}
      />
    </>
  );
  return (
    <Page name="prices" actions={actions}>
      <Panel grow>
        <Tabs
          options={wordedOptions(t, 'console.prices.views', VIEWS)}
          value={view}
          onChange={(chosen) => set({ view: chosen })}
        />
        {view === 'matches' ? (
          <MatchesTable />
        ) : (
          <DistrictsTable stale={view === 'stale'} onOpen={({ id }) => openDistrict(id)} />
        )}
      </Panel>
    </Page>
  );
}
