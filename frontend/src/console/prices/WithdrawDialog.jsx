import { formatDate } from '@haatbaat/domain/dates.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { useT } from '../../i18n/language.js';
import { useSend } from '../hooks/useServer.js';
import { ConfirmDialog } from '../kit/index.js';

export function WithdrawDialog({ districtId, row, onClose }) {
  const t = useT();
  const send = useSend();
  const { commodity, variety, market, date, modalPaise } = row;
  const source = [commodity, variety, market, formatDate(t, date), formatRupees(modalPaise)]
    .filter(Boolean)
    .join(', ');

  async function withdraw() {
    const { withdrawn } = await send('withdrawPrices', { rows: [{ ...row, districtId }], source });
    if (!withdrawn) throw new AppError('item/gone');
  }
  const label = t('console.actions.withdrawPrices');
  return (
    <ConfirmDialog
      title={label}
      message={t('console.prices.withdrawHint', { quote: source })}
      submit={{ label, icon: 'trash-outline' }}
      onConfirm={withdraw}
      onClose={onClose}
    />
  );
}
