import { commodityName } from '@haatbaat/domain/crops/commodities.js';
import { isOld } from '@haatbaat/domain/prices/board.js';
import { sharedBulletin } from '@haatbaat/domain/prices/bulletin.js';
import { formatPrice, kindOf, rangeInWords } from '@haatbaat/domain/prices/words.js';
import { Card, CropPicture, IconButton, PictureRow, Row, Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { shareText } from '../../services/device/share';
import { toastError } from '../../stores/feedback.js';
import { ChangePill } from './Change.jsx';
import { QuoteDate } from './QuoteRow.jsx';

export function PriceSummary({ districtId, quote, view }) {
  const t = useT();
  const share = () =>
    shareText(sharedBulletin(t, { districtId, prices: [{ quote }] }, view)).catch(toastError);
  return (
    <Card gap="xs">
      <PictureRow picture={<CropPicture crop={quote.crop} size={52} />}>
        <Text role="heading" variant="price">
          {commodityName(t, quote.commodity)}
        </Text>
        <Text variant="caption" color="body">
          {[quote.market, kindOf(quote)].filter(Boolean).join(' · ')}
        </Text>
      </PictureRow>
      <Row spread>
        <Row grow wrap gap="none" align="baseline">
          <Text variant="display" color={isOld(quote, view.today) ? 'body' : 'green'}>
            {formatPrice(quote.modalPaise, view.unit)}
          </Text>
          <Text color="secondary">{` ${t(`prices.per.${view.unit}`)}`}</Text>
        </Row>
        <IconButton icon="share-social" color="green" label={t('common.share')} onPress={share} />
      </Row>
      <Text variant="caption" color="body">
        {rangeInWords(t, quote, view)}
      </Text>
      <Row wrap>
        <QuoteDate quote={quote} view={view} />
        <ChangePill quote={quote} view={view} />
      </Row>
    </Card>
  );
}
