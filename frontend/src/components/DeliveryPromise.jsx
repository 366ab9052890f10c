import { arrivalText } from '@haatbaat/domain/orders/wording.js';
import { districtName } from '@haatbaat/domain/places/index.js';
import { useShop } from '../hooks/useShop.js';
import { useT } from '../i18n/language.js';
import { Notice } from './Notice.jsx';

/** When an order placed now would reach the district, the member's own unless another is given. */
export function DeliveryPromise({ districtId }) {
  const t = useT();
  const shop = useShop(districtId);
  if (shop.served === undefined) return null;
  const district = districtName(t, shop.districtId);
  if (!shop.served) return <Notice tone="warn" text={t('orders.delivery.notServed', { district })} />;
  const text = shop.arrivesOn
    ? `${arrivalText(t, shop.arrivesOn)} · ${district}`
    : t('orders.delivery.served', { district });
  return <Notice tone="good" icon="cube-outline" text={text} />;
}
