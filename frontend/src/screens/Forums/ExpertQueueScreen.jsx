import { languagesOf, tagName } from '@haatbaat/domain/forums/experts.js';
import { findLanguage } from '@haatbaat/domain/languages.js';
import { useState } from 'react';
import { EmptyState, Gone, SavedView, Screen, SectionTabs, Text } from '../../components/index.js';
import { useLookedAgain } from '../../hooks/useLookedAgain.js';
import { useMember } from '../../hooks/useMember.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { QUEUES } from '../../services/forums/resources.js';
import { ownMember } from '../../services/profile/member.js';
import { QuestionList } from './QuestionList.jsx';
import { useExpertQueue } from './useExpertQueue.js';

const ICONS = { own: 'ribbon', general: 'file-tray-full' };

function Queues({ account, navigation }) {
  const t = useT();
  const [queue, setQueue] = useState('own');
  const queues = { own: useExpertQueue('own'), general: useExpertQueue('general') };
  const languages = languagesOf(account);

  const hint = t(`forums.queue.${queue}Hint`, {
    tags: account.expertTags.map((tag) => tagName(t, tag)).join(', '),
    languages: languages.map((code) => findLanguage(code).name).join(', '),
  });
  const tabs = QUEUES.map((value) => {
    const [name, total] = [t(`forums.queue.${value}`), queues[value].data?.total];
    return { value, icon: ICONS[value], label: total ? `${name} (${total})` : name };
  });
  return (
    <Screen scroll={false}>
      <SectionTabs options={tabs} value={queue} onChange={setQueue} />
      <QuestionList
        key={queue}
        paged={queues[queue]}
        languages={queue === 'general' ? languages : null}
        cardProps={({ id }) => ({
          inQueue: true,
          onPress: () => navigation.navigate('QueueQuestion', { queue, questionId: id }),
        })}
        header={
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        }
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('forums.queue.empty')}
            hint={t('forums.queue.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

/** The member may have been appointed a moment ago, so their role is fetched again. */
function NotAnExpert() {
  const t = useT();
  const { error, refresh } = useSaved(ownMember);
  const checked = useLookedAgain(refresh, 'expert');
  if (!checked || error) return <SavedView saved={{ error, refresh }} />;
  return <Gone icon="lock-closed-outline" title={t('errors.access/denied')} />;
}

export function ExpertQueueScreen({ navigation }) {
  const { account } = useMember();
  return account.role === 'expert' ? <Queues account={account} navigation={navigation} /> : <NotAnExpert />;
}
