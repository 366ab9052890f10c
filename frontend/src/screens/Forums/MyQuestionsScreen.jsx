import { Button, EmptyState, Screen } from '../../components/index.js';
import { usePaged } from '../../hooks/usePaged.js';
import { useT } from '../../i18n/language.js';
import { ownQuestions } from '../../services/forums/resources.js';
import { QuestionList } from './QuestionList.jsx';
import { useWithUnsent } from './useOwnQuestions.js';

export function MyQuestionsScreen({ navigation }) {
  const t = useT();
  const paged = usePaged(ownQuestions);
  return (
    <Screen
      scroll={false}
      footer={
        <Button icon="mic" label={t('forums.ask')} onPress={() => navigation.navigate('AskQuestion')} />
      }
    >
      <QuestionList
        paged={paged}
        items={useWithUnsent(paged.items)}
        empty={
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title={t('forums.noQuestions')}
            hint={t('forums.mineHint')}
          />
        }
      />
    </Screen>
  );
}
