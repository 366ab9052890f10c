import { Thread } from './Thread.jsx';
import { useThread } from './useThread.js';

export function QuestionScreen({ route }) {
  return <Thread thread={useThread(route.params.questionId)} />;
}
