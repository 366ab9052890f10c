import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../i18n/language.js';
import { toast } from '../../stores/feedback.js';
import { useSend } from './useServer.js';

/** A form whose clean values go to one console route, through `toInput` if that needs more. */
export function useSendForm(route, { toInput = (values) => values, onDone, ...form }) {
  const t = useT();
  const send = useSend();
  return useForm({
    ...form,
    async onSubmit(values) {
      await send(route, toInput(values));
      toast(t('common.saved'));
      onDone();
    },
  });
}
