import { doseFor, MAX_AREA, parseArea } from '@haatbaat/domain/catalogue/dose.js';
import { MAX_QTY } from '@haatbaat/domain/orders/limits.js';
import { useCart } from '../../hooks/useCart.js';
import { useDraft } from '../../hooks/useDraft.js';

const ONE_ACRE = { typed: '1', unit: 'acre' };

/** The dose for the member's field, whose size is remembered from one product to the next. */
export function useDose(card, details) {
  const cart = useCart();
  const { value: field = ONE_ACRE, save } = useDraft('catalogue/field');
  const area = parseArea(field.typed);
  const need = area && doseFor(details, area, field.unit);
  // Saved details can still say 0 when the list already knows that the product is back.
  const wanted = need && Math.min(need.packs, MAX_QTY, details.stock || MAX_QTY);
  const inCart = cart.qtyOf(card.id);

  return {
    field,
    need,
    /** Set when fewer packs can be ordered than the field takes. */
    limit: need && wanted < need.packs ? wanted : null,
    missing: Math.max(0, wanted - inCart),
    change: (changes) => save({ ...field, ...changes }),
    step(by) {
      const whole = by > 0 ? Math.floor(area) : Math.ceil(area);
      save({ ...field, typed: String(Math.min(MAX_AREA, Math.max(0.5, whole + by))) });
    },
    fillCart: () => cart.add(card, wanted - inCart),
  };
}
