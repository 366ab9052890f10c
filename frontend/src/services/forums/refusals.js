import { currentTranslator } from '../../i18n/language.js';
import { toast } from '../../stores/feedback.js';
import { markSenders } from './marks.js';
import { writingSenders } from './writing.js';

/**
 * Says at once why something was not sent, since the member may have moved on to another screen.
 * Their writing stays in the queue to be retried. A tap holds nothing worth keeping, and is undone.
 */
export function announceRefusals({ queue }) {
  function announce({ id, kind, error }) {
    const t = currentTranslator();
    toast(`${t('common.notSent')}. ${t.error(error)}`, { tone: 'danger' });
    if (kind in markSenders) queue.discard(id);
  }
  const refusedOf = (senders) =>
    queue.items().filter(({ kind, state }) => state === 'failed' && kind in senders);

  refusedOf(markSenders).forEach(announce);
  return queue.store.subscribe((_, before) =>
    refusedOf({ ...markSenders, ...writingSenders })
      .filter((item) => !before.items.includes(item))
      .forEach(announce),
  );
}
