import { choice, documentId, text } from '@haatbaat/domain/fields.js';
import { membershipSchema } from '@haatbaat/domain/forums/groups.js';
import { voteSchema } from '@haatbaat/domain/forums/votes.js';
import { answerSchema, questionSchema, TITLE_LENGTH } from '@haatbaat/domain/forums/writing.js';
import { LANGUAGE_CODES } from '@haatbaat/domain/languages.js';
import { POSTING_LIMIT } from '@haatbaat/domain/posting.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { number, object } from 'yup';
import { answerQuestion, deleteAnswer } from '../services/forums/answers.js';
import { listGroups } from '../services/forums/groups.js';
import { listOwnQuestions, listQuestions, SORTS } from '../services/forums/lists.js';
import { setMembership } from '../services/forums/memberships.js';
import { cursorSchema as after } from '../services/forums/paging.js';
import { acceptAnswer, askQuestion, deleteQuestion } from '../services/forums/questions.js';
import { closeFollowUp, listQueue, skipQuestion } from '../services/forums/queue.js';
import { findSimilar, searchQuestions } from '../services/forums/search.js';
import { readThread } from '../services/forums/thread.js';
import { castVote } from '../services/forums/votes.js';
import { route } from './route.js';

const TAP_LIMIT = { max: 600, per: HOUR };

const language = choice(LANGUAGE_CODES);
const questionId = documentId();
const words = text({ max: TITLE_LENGTH.max });

export default {
  groups: route('signedIn', object({ language }), listGroups),
  questions: route(
    'signedIn',
    object({ groupId: documentId(), sort: choice(Object.keys(SORTS)), language, after }),
    listQuestions,
  ),
  mine: route('signedIn', object({ after }), listOwnQuestions),
  thread: route('signedIn', object({ questionId, language, after }), readThread),
  search: route('signedIn', object({ query: words, language }), searchQuestions),
  similar: route(
    'signedIn',
    questionSchema.pick(['cropTag', 'problem', 'language']).shape({ title: words }),
    findSimilar,
  ),

  setMembership: route('member', membershipSchema, setMembership, TAP_LIMIT),
  vote: route('member', voteSchema, castVote, TAP_LIMIT),
  ask: route('member', questionSchema, askQuestion, POSTING_LIMIT),
  answer: { access: 'member', input: answerSchema, limit: POSTING_LIMIT, run: answerQuestion },
  accept: route(
    'member',
    object({ questionId, answerId: documentId().notRequired().default(null) }),
    acceptAnswer,
    TAP_LIMIT,
  ),
  deleteQuestion: route('member', object({ questionId }), deleteQuestion),
  deleteAnswer: route('member', object({ answerId: documentId() }), deleteAnswer),

  queue: { access: 'expert', input: object({ queue: choice(['own', 'general']), after }), run: listQueue },
  skip: route('expert', object({ questionId }), skipQuestion),
  closeFollowUp: {
    access: 'expert',
    input: object({ questionId, seenUntil: number().integer().min(0).required() }),
    run: (context, _, input) => closeFollowUp(context, input),
  },
};
