import { useT } from '../../i18n/language.js';
import { toast } from '../../stores/feedback.js';
import { useDialog } from '../hooks/useDialog.jsx';
import { useButtonAction, useSend } from '../hooks/useServer.js';
import { MoveDialog } from './MoveDialog.jsx';
import { MoveResults } from './MoveResults.jsx';
import { PackingSlips } from './PackingSlips.jsx';

/** `[dialog, actions]`: what can be done to one order or to many alike. */
export function useOrderActions() {
  const t = useT();
  const send = useSend();
  const [dialog, open, close] = useDialog();
  const print = (orders) => open(PackingSlips, { orders });

  async function sendMove(orders, input) {
    const results = await send('moveOrders', input);
    const [{ error }] = results;
    if (results.length > 1) return open(MoveResults, { orders, results, onPrint: print });
    if (error) throw error;
    toast(t('common.saved'));
    return close();
  }
  const packing = useButtonAction(sendMove);

  function move(orders, status) {
    const input = { orderIds: orders.map(({ id }) => id), status };
    if (status === 'packed') packing.run(orders, input);
    else open(MoveDialog, { orders, input, onSubmit: (details) => sendMove(orders, details) });
  }
  return [dialog, { move, print, open, packing: packing.busy }];
}
