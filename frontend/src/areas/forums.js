import { AskScreen } from '../screens/Forums/AskScreen.jsx';
import { ExpertQueueScreen } from '../screens/Forums/ExpertQueueScreen.jsx';
import { ForumsScreen } from '../screens/Forums/ForumsScreen.jsx';
import { GroupScreen } from '../screens/Forums/GroupScreen.jsx';
import { MyQuestionsScreen } from '../screens/Forums/MyQuestionsScreen.jsx';
import { QuestionScreen } from '../screens/Forums/QuestionScreen.jsx';
import { QueueQuestionScreen } from '../screens/Forums/QueueQuestionScreen.jsx';
import { useUnreadAnswerCount } from '../screens/Forums/useOwnQuestions.js';
import { markSenders } from '../services/forums/marks.js';
import { announceRefusals } from '../services/forums/refusals.js';
import { writingSenders } from '../services/forums/writing.js';

export default {
  tabs: { Forums: { getComponent: () => ForumsScreen, useBadge: useUnreadAnswerCount } },
  screens: {
    Group: { getComponent: () => GroupScreen, path: 'forum/:groupId' },
    AskQuestion: { getComponent: () => AskScreen, title: 'forums.ask', path: 'ask' },
    Question: { getComponent: () => QuestionScreen, title: 'forums.question', path: 'question/:questionId' },
    MyQuestions: { getComponent: () => MyQuestionsScreen, title: 'forums.mine', path: 'my-questions' },
    ExpertQueue: { getComponent: () => ExpertQueueScreen, title: 'forums.queue.title', path: 'queue' },
    QueueQuestion: {
      getComponent: () => QueueQuestionScreen,
      title: 'forums.question',
      path: 'queue/:queue/:questionId',
    },
  },
  senders: { ...writingSenders, ...markSenders },
  start: announceRefusals,
};
