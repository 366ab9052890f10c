import { answerDraftSchema } from '@haatbaat/domain/forums/writing.js';
import { Keyboard } from 'react-native';
import { useForm } from '../../hooks/useForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { answerQuestion } from '../../services/forums/writing.js';
import { useAttachments } from './useAttachments.js';

export function useReplyForm({ draft, draftName, questionId, seenUntil, onSent }) {
  const { language } = useT();
  const session = useSession();
  const form = useForm({
    schema: answerDraftSchema,
    initialValues: answerDraftSchema.getDefault(),
    draft,
    async onSubmit(answer, { product }) {
      await answerQuestion(session, { ...answer, product, questionId, seenUntil, language });
      form.reset();
      Keyboard.dismiss();
      onSent();
    },
  });
  const attachments = useAttachments(draftName, form.values, form.set);
  return {
    ...form,
    attachments,
    attachProduct: (product) => form.set({ product, productId: product?.id ?? null }),
    busy: form.busy || attachments.busy,
    error: form.error ?? attachments.error,
  };
}
