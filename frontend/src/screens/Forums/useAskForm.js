import {
  questionDraftSchema,
  saysSomething,
  suggestTitle,
  TITLE_LENGTH,
} from '@haatbaat/domain/forums/writing.js';
import { cutText } from '@haatbaat/domain/text/length.js';
import { useNavigation } from '@react-navigation/native';
import { useForm } from '../../hooks/useForm.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useSession } from '../../hooks/useSession.js';
import { useSettled } from '../../hooks/useSettled.js';
import { useT } from '../../i18n/language.js';
import { similarQuestions } from '../../services/forums/resources.js';
import { askQuestion } from '../../services/forums/writing.js';
import { useAttachments } from './useAttachments.js';

function useSimilar(typedTitle, { cropTag, problem }) {
  const { language } = useT();
  const title = useSettled(cutText(typedTitle.trim(), TITLE_LENGTH.max));
  const canCompare = title || (cropTag && problem);
  return (
    useSaved(canCompare ? similarQuestions({ title, cropTag, problem, language }) : null).data?.items ?? []
  );
}

export function useAskForm({ draft, draftName, groupId, cropTag = null }) {
  const t = useT();
  const session = useSession();
  const navigation = useNavigation();
  const form = useForm({
    schema: questionDraftSchema,
    initialValues: { ...questionDraftSchema.getDefault(), cropTag },
    draft,
    async onSubmit(question) {
      const questionId = await askQuestion(session, { ...question, groupId, language: t.language });
      navigation.replace('Question', { questionId });
    },
  });
  const { values } = form;
  const typedTitle = values.title === suggestTitle(t, values) ? '' : values.title;

  /** Until the member types a title of their own, it follows the crop and the problem. */
  function change(changes) {
    const next = { ...values, ...changes };
    const suggested = saysSomething(next) ? suggestTitle(t, next) : '';
    form.set({ ...changes, title: typedTitle || suggested });
  }

  const attachments = useAttachments(draftName, values, change);
  const fault = form.hasFaults && {
    code: values.title || saysSomething(values) ? 'form/faults' : 'forums/empty',
  };
  return {
    ...form,
    change,
    attachments,
    isTyped: Boolean(typedTitle),
    similar: useSimilar(typedTitle, values),
    error: form.error ?? attachments.error ?? fault,
  };
}
