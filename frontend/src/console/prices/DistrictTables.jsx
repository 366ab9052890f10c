import { cropName } from '@haatbaat/domain/crops/index.js';
import { formatDate } from '@haatbaat/domain/dates.js';
import { isOld } from '@haatbaat/domain/prices/board.js';
import { Pill } from '../../components/index.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../i18n/language.js';
import { toast } from '../../stores/feedback.js';
import { useLocalPages } from '../hooks/useLocalPages.js';
import { useButtonAction, useLookup, usePages, useSend } from '../hooks/useServer.js';
import { Cell, PagedTable, Picker } from '../kit/index.js';
import { matchOptions, placeName } from '../kit/options.js';

export function PriceDate({ date }) {
  const t = useT();
  const today = useToday();
  const old = isOld({ date }, today);
  return (
    <Pill
      tone={old ? 'warn' : 'good'}
      icon={old ? 'time-outline' : 'checkmark'}
      label={formatDate(t, date, today)}
    />
  );
}

export function DistrictsTable({ stale, onOpen }) {
  const t = useT();
  const columns = [
    { title: t('common.district'), draw: ({ id }) => <Cell bold text={placeName(t, id)} /> },
    {
      title: t('console.prices.newest'),
      width: 170,
      draw: ({ latestDate }) => <PriceDate date={latestDate} />,
    },
    {
      title: t('friends.crops'),
      flex: 1.8,
      draw: ({ crops }) => <Cell color="body" text={crops.map((crop) => cropName(t, crop)).join(', ')} />,
    },
  ];
  return (
    <PagedTable
      label={t('console.pages.prices')}
      pages={usePages('districts', { stale })}
      columns={columns}
      onOpen={onOpen}
      empty={{
        icon: 'stats-chart-outline',
        title: t('console.nothingHere'),
        hint: !stale && t('console.prices.hint'),
      }}
    />
  );
}

/** The spellings that operators have matched, so that a wrong match can be put right. */
export function MatchesTable() {
  const t = useT();
  const send = useSend();
  const query = useLookup('districtMatches');
  const pages = useLocalPages(
    Object.entries(query.data ?? {})
      .sort()
      .map(([id, districtId]) => ({ id, districtId })),
  );
  const rematch = useButtonAction((match) =>
    send('matchDistricts', { matches: [match] }).then(() => toast(t('common.saved'))),
  );

  const columns = [
    { title: t('console.prices.spelling'), draw: ({ id }) => id.split(':')[1] },
    { title: t('common.district'), draw: ({ districtId }) => <Cell bold text={placeName(t, districtId)} /> },
    {
      title: t('console.edit'),
      draw({ id: key }) {
        const [stateId, spelling] = key.split(':');
        return (
          <Picker
            hideLabel
            label={spelling}
            width={300}
            options={matchOptions(t, stateId)}
            onPick={(districtId) => rematch.run({ key, districtId })}
          />
        );
      },
    },
  ];
  return (
    <PagedTable
      label={t('console.prices.views.matches')}
      pages={{ ...pages, query }}
      columns={columns}
      empty={{
        icon: 'git-compare-outline',
        title: t('console.nothingHere'),
        hint: t('console.imports.unmatchedHint'),
      }}
    />
  );
}
