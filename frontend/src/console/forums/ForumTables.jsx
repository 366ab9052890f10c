import { GENERAL_QUEUE, tagName } from '@haatbaat/domain/forums/experts.js';
import { findLanguage, inLanguage } from '@haatbaat/domain/languages.js';
import { groupDigits } from '@haatbaat/domain/money.js';
import { CropPicture, IconDisc, Pill } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { useLocalPages } from '../hooks/useLocalPages.js';
import { useMoment } from '../hooks/useMoment.js';
import { useLookup, usePages } from '../hooks/useServer.js';
import { Cell, Dialog, LanguageMarks, LinkAction, PagedTable } from '../kit/index.js';
import { Content } from '../reports/Content.jsx';

export function ForumsTable({ onOpen }) {
  const t = useT();
  const query = useLookup('forums');
  const pages = useLocalPages([...(query.data ?? [])].sort((a, b) => b.memberCount - a.memberCount));
  const columns = [
    {
      title: t('console.fields.name'),
      flex: 1.5,
      draw: ({ name, cropId }) => (
        <Cell
          bold
          picture={
            cropId ? (
              <CropPicture crop={cropId} size={32} />
            ) : (
              <IconDisc name="chatbubbles-outline" size={32} />
            )
          }
          text={inLanguage(name, t.language)}
        />
      ),
    },
    { title: t('console.forums.topic'), draw: ({ topic }) => t(`forums.topics.${topic}`) },
    ...['memberCount', 'questionCount'].map((name) => ({
      title: t(`console.forums.${name}`),
      width: 110,
      end: true,
      draw: (forum) => groupDigits(forum[name]),
    })),
    {
      title: t('console.translations'),
      width: 130,
      end: true,
      draw: ({ name }) => <LanguageMarks texts={[name]} />,
    },
  ];
  return (
    <PagedTable
      label={t('console.pages.forums')}
      pages={{ ...pages, query }}
      columns={columns}
      onOpen={onOpen}
      empty={{ icon: 'chatbubbles-outline', title: t('console.nothingHere'), hint: t('console.addFirst') }}
    />
  );
}

function QuestionDialog({ question: { title, body, photoUrl, voiceUrl }, onClose }) {
  const t = useT();
  const appoint = (
    <LinkAction kind="primary" icon="ribbon-outline" label={t('console.today.steps.expert')} page="people" />
  );
  return (
    <Dialog title={t('console.reports.kinds.question')} buttons={appoint} onClose={onClose}>
      <Content title={title} text={body} photoUrls={photoUrl ? [photoUrl] : []} voiceUrl={voiceUrl} />
    </Dialog>
  );
}

export function WaitingQuestions({ open }) {
  const [t, moment] = [useT(), useMoment()];
  const columns = [
    {
      title: t('console.reports.kinds.question'),
      draw: ({ title, tags = [] }) => (
        <Cell bold text={title} hint={tags.map((tag) => tagName(t, tag)).join(', ')} />
      ),
    },
    { title: t('console.language'), width: 110, draw: ({ language }) => findLanguage(language).name },
    { title: t('console.when'), width: 170, draw: ({ waitingSince }) => moment(waitingSince) },
    {
      title: t('console.forums.experts'),
      width: 150,
      draw({ queues }) {
        const experts = queues.filter((queue) => queue !== GENERAL_QUEUE).length;
        return <Pill tone={experts > 0 ? 'neutral' : 'warn'} icon="person-outline" label={experts} />;
      },
    },
  ];
  return (
    <PagedTable
      label={t('console.today.work.waitingQuestions')}
      pages={usePages('waitingQuestions')}
      columns={columns}
      onOpen={(question) => open(QuestionDialog, { question })}
      empty={{ icon: 'checkmark-done-outline', title: t('console.nothingHere') }}
    />
  );
}
