import { formatCount } from '@haatbaat/domain/console/lists.js';
import { StyleSheet } from 'react-native';
import { IconDisc, Stack, Text } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { PageLink } from '../kit/index.js';

const TILES = {
  toPack: { icon: 'cube-outline', tone: 'good', page: 'orders', params: { list: 'toPack' } },
  cashDue: { icon: 'cash-outline', tone: 'info', page: 'orders', params: { list: 'cashDue' } },
  refundFailed: { icon: 'card-outline', tone: 'danger', page: 'orders', params: { list: 'refundFailed' } },
  openComplaints: { icon: 'chatbox-ellipses-outline', tone: 'warn', page: 'complaints' },
  lowStock: { icon: 'trending-down-outline', tone: 'warn', page: 'products', params: { view: 'low' } },
  stalePrices: { icon: 'time-outline', tone: 'warn', page: 'prices', params: { view: 'stale' } },
  waitingQuestions: {
    icon: 'help-circle-outline',
    tone: 'info',
    page: 'forums',
    params: { view: 'waiting' },
  },
  openReports: { icon: 'flag-outline', tone: 'danger', page: 'reports' },
};

export function WorkTiles({ work }) {
  const t = useT();
  return (
    <div style={grid}>
      {Object.entries(TILES).map(([name, { icon, tone, ...link }]) => (
        <PageLink key={name} {...link} style={styles.tile} hoverStyle={styles.hovered}>
          <IconDisc name={icon} tone={work[name] > 0 ? tone : 'neutral'} />
          <Stack grow gap="none">
            <Text variant="title" color={work[name] > 0 ? 'text' : 'secondary'}>
              {formatCount(work[name])}
            </Text>
            <Text variant="caption" color="secondary">
              {t(`console.today.work.${name}`)}
            </Text>
          </Stack>
        </PageLink>
      ))}
    </div>
  );
}

const grid = {
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fit, minmax(max(230px, 22%), 1fr))',
  gap: space.md,
};

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  hovered: { borderColor: colors.green },
});
