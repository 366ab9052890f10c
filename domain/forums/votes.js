import { number, object } from 'yup';
import { choice, documentId } from '../fields.js';

/** A vote is sent as the value that it should have, where 0 is none, so that a retry changes nothing. */
export const voteSchema = object({
  targetType: choice(['question', 'answer']),
  targetId: documentId(),
  value: number().required().oneOf([-1, 0, 1]),
});

/** Repeating the same vote removes it. */
export const voteAfterPress = (myVote, pressed) => (myVote === pressed ? 0 : pressed);

/** A question or an answer once the member's vote on it is `value`. */
export const withVote = (item, value) => ({
  ...item,
  myVote: value,
  score: item.score - (item.myVote ?? 0) + value,
});
