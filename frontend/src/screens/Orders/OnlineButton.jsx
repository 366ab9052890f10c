import { Button } from '../../components/index.js';
import { useOnline } from '../../hooks/useNetwork.js';
import { useT } from '../../i18n/language.js';
import { toast } from '../../stores/feedback.js';

/** Runs a useAction that moves money or stock. That is never queued, so offline the button says why not. */
export function OnlineButton({ action, ...props }) {
  const t = useT();
  const online = useOnline();
  const explain = () => toast(t('orders.connect'), { tone: 'warn' });
  return <Button busy={action.busy} onPress={online ? action.run : explain} {...props} />;
}
