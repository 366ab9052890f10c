import { useNavigation } from '@react-navigation/native';
import { EmptyState, Heading, SavedView, Stack } from '../../components/index.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useSettled } from '../../hooks/useSettled.js';
import { useT } from '../../i18n/language.js';
import { foundQuestions } from '../../services/forums/resources.js';
import { QuestionCard } from './QuestionCard.jsx';

export function FoundQuestions({ query: typed }) {
  const t = useT();
  const { navigate } = useNavigation();
  const query = useSettled(typed);
  const found = useSaved(query ? foundQuestions({ query, language: t.language }) : null);

  const nothing = (
    <EmptyState
      icon="search-outline"
      title={t('forums.noneFound')}
      hint={t('forums.noneFoundHint')}
      action={{ label: t('forums.ask'), icon: 'mic', onPress: () => navigate('AskQuestion') }}
    />
  );
  return (
    <Stack>
      <Heading icon="help-circle" text={t('forums.questions')} />
      <SavedView saved={found}>
        {({ items }) =>
          items.length > 0
            ? items.map((question) => <QuestionCard key={question.id} question={question} />)
            : nothing
        }
      </SavedView>
    </Stack>
  );
}
