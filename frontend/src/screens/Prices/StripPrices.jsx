import { commodityName } from '@haatbaat/domain/crops/commodities.js';
import { cropName } from '@haatbaat/domain/crops/index.js';
import { formatDay } from '@haatbaat/domain/dates.js';
import { HEADER_PLACES, isOld } from '@haatbaat/domain/prices/board.js';
import { cropPriceInWords, formatPrice } from '@haatbaat/domain/prices/words.js';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CropPicture, Icon, IconDisc, Row, Stack, Touchable } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { ChangeArrow } from './Change.jsx';
import { StripText } from './StripText.jsx';

const Name = (props) => <StripText bold variant="caption" {...props} />;

function QuoteLines({ quote, view }) {
  const t = useT();
  const old = isOld(quote, view.today);
  // An old date is long, so the unit moves up beside the price and leaves the room to the market.
  const unit = (
    <StripText color="secondary" style={styles.end}>
      {t(`prices.per.${view.unit}`)}
    </StripText>
  );
  return (
    <>
      <Row wrap gap="none">
        <Name>{commodityName(t, quote.commodity)}</Name>
        <Row gap="none" style={styles.end}>
          {!old && <ChangeArrow quote={quote} view={view} />}
          <StripText bold variant="body" color={old ? 'secondary' : 'green'} style={styles.price}>
            {formatPrice(quote.modalPaise, view.unit)}
          </StripText>
          {old && unit}
        </Row>
      </Row>
      <Row gap="xs">
        <StripText color="body" numberOfLines={1}>
          {quote.market}
        </StripText>
        <Icon
          name={old ? 'time-outline' : 'ellipse'}
          size={old ? 12 : 3}
          color={old ? 'warn' : 'secondary'}
        />
        <StripText color={old ? 'warn' : 'secondary'} style={styles.whole}>
          {formatDay(t, quote.date, view.today)}
        </StripText>
        {!old && unit}
      </Row>
    </>
  );
}

export function StripPrices({ saved, prices, view, onPress }) {
  const t = useT();
  if (!saved.data || prices.length === 0) {
    const waiting = saved.error ? t.error(saved.error) : t('common.loading');
    const status = saved.data ? t('prices.noPrice') : waiting;
    return (
      <Touchable
        label={`${t('prices.title')}. ${status}`}
        onPress={onPress}
        style={[styles.card, styles.blank]}
      >
        {saved.loading ? (
          <ActivityIndicator aria-hidden color={colors.lime} />
        ) : (
          <Icon name={saved.data ? 'stats-chart' : 'cloud-offline-outline'} color="lime" />
        )}
        <StripText bold variant="caption" color="onForest">
          {t('prices.title')}
        </StripText>
        <StripText center variant="caption" color="onForestSoft">
          {status}
        </StripText>
      </Touchable>
    );
  }
  const top = prices.slice(0, HEADER_PLACES);
  const spoken = [t('prices.title'), ...top.map((price) => cropPriceInWords(t, price, view))];
  return (
    <Touchable label={spoken.join('. ')} onPress={onPress} style={styles.card}>
      {top.map(({ crop, quote }, index) => (
        <Row key={quote?.id ?? crop} style={[styles.row, index > 0 && styles.ruled]}>
          <CropPicture crop={crop} size={28} />
          <Stack grow gap="none">
            {quote ? (
              <QuoteLines quote={quote} view={view} />
            ) : (
              <>
                <Name>{cropName(t, crop)}</Name>
                <StripText color="secondary">{t('prices.noPrice')}</StripText>
              </>
            )}
          </Stack>
        </Row>
      ))}
      {top.length < HEADER_PLACES && top.some(({ quote }) => !quote) && (
        <Row style={[styles.row, styles.ruled]}>
          <IconDisc name="location" size={28} />
          <Name color="green">{t('prices.seeElsewhere')}</Name>
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingLeft: space.sm,
    paddingRight: 10,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  blank: { alignItems: 'center', gap: space.xs, backgroundColor: colors.forestRaised },
  row: { flexGrow: 1, gap: 6 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  end: { flexShrink: 0, marginLeft: 'auto' },
  whole: { flexShrink: 0 },
  price: { lineHeight: 21 },
});
