import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Heading, LinkRow, Sheet, Stack } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { QuestionCard } from './QuestionCard.jsx';

/** Under the title, for a member who is typing it. */
export function SimilarQuestions({ questions }) {
  const t = useT();
  if (questions.length === 0) return null;
  return (
    <Stack aria-live="polite">
      <Heading icon="bulb" text={t('forums.similar')} />
      {questions.map((question) => (
        <QuestionCard key={question.id} question={question} />
      ))}
    </Stack>
  );
}

/** Beside Send, for a member who speaks and so never scrolls down to the title. */
export function SimilarQuestionsLink({ questions }) {
  const t = useT();
  const { navigate } = useNavigation();
  const [open, setOpen] = useState(false);
  if (questions.length === 0) return null;

  function show(questionId) {
    setOpen(false);
    navigate('Question', { questionId });
  }
  return (
    <>
      <LinkRow icon="bulb" tone="info" title={t('forums.similar')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('forums.similar')} onClose={() => setOpen(false)}>
        {questions.map((question) => (
          <QuestionCard key={question.id} question={question} onPress={() => show(question.id)} />
        ))}
      </Sheet>
    </>
  );
}
