import { Heading, PagedList, Stack } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { QuestionCard } from './QuestionCard.jsx';

/** A PagedList of questions. With `languages`, a heading marks where those in other languages begin. */
export function QuestionList({ paged, items = paged.items, languages, cardProps, ...props }) {
  const t = useT();
  const firstOther =
    languages && items.find(({ language, unsent }) => !unsent && !languages.includes(language));
  const renderItem = (question) => (
    <Stack>
      {question === firstOther && <Heading icon="language" text={t('forums.otherLanguages')} />}
      <QuestionCard question={question} {...cardProps?.(question)} />
    </Stack>
  );
  return <PagedList paged={paged} items={items} renderItem={renderItem} {...props} />;
}
