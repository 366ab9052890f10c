import { useState } from 'react';
import { Button, ChipRow, EmptyState, Header, LinkRow, SavedView, Screen } from '../../components/index.js';
import { useGroup } from '../../hooks/useGroups.js';
import { usePaged } from '../../hooks/usePaged.js';
import { useT } from '../../i18n/language.js';
import { groupQuestions } from '../../services/forums/resources.js';
import { GroupRow } from './GroupRow.jsx';
import { QuestionList } from './QuestionList.jsx';
import { useWithUnsent } from './useOwnQuestions.js';

export function GroupScreen({ navigation, route }) {
  const t = useT();
  const { groupId } = route.params;
  const [sort, setSort] = useState('newest');
  const found = useGroup(groupId);
  const group = found.data;
  const paged = usePaged(groupQuestions(groupId, sort, t.language));
  const questions = useWithUnsent(paged.items, (question) => question.groupId === groupId);

  const bar = <Header title={group?.name ?? t('common.tabs.forums')} onBack={navigation.goBack} />;
  if (!group && questions.length === 0) {
    return (
      <>
        {bar}
        <SavedView saved={found} />
      </>
    );
  }

  const header = (
    <>
      {group && (
        <GroupRow group={group}>
          {group.joined && (
            <LinkRow
              icon="images-outline"
              title={t('feed.groupPosts')}
              onPress={() => navigation.navigate('GroupPosts', { groupId })}
            />
          )}
        </GroupRow>
      )}
      <ChipRow
        label={t('forums.sort.label')}
        value={sort}
        onChange={setSort}
        options={[
          { value: 'newest', icon: 'time-outline', label: t('forums.sort.newest') },
          { value: 'votes', icon: 'thumbs-up-outline', label: t('forums.sort.votes') },
        ]}
      />
    </>
  );
  return (
    <>
      {bar}
      <Screen
        scroll={false}
        footer={
          <Button
            icon="mic"
            label={t('forums.ask')}
            onPress={() =>
              navigation.navigate('AskQuestion', { groupId, ...(group?.cropId && { cropTag: group.cropId }) })
            }
          />
        }
      >
        <QuestionList
          paged={paged}
          items={questions}
          languages={[t.language]}
          header={header}
          empty={
            <EmptyState
              icon="help-circle-outline"
              title={t('forums.noQuestions')}
              hint={t('forums.askExpertHint')}
            />
          }
        />
      </Screen>
    </>
  );
}
