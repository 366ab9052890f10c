// A target is `{ kind, targetId }`. All reports of one target gather in one document.
const COLLECTIONS = {
  post: 'posts',
  comment: 'comments',
  question: 'questions',
  answer: 'answers',
  member: 'profiles',
};

export const targetPath = ({ kind, targetId }) => `${COLLECTIONS[kind]}/${targetId}`;

export const reportId = ({ kind, targetId }) => `${kind}_${targetId}`;

export const reportPath = (target) => `reports/${reportId(target)}`;
