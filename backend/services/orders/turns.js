// Of two orders for one product at once, only one can be stored and the other starts again. Within
// one Function instance they wait in line instead, so that in a rush only instances race.
import { rememberWeakly } from '@haatbaat/domain/rememberWeakly.js';

const lastInLineOf = rememberWeakly(() => new Map());

/** Runs `work` once the earlier work on any of these products has ended. */
export async function inTurn(context, productIds, work) {
  const lastInLine = lastInLineOf(context);
  const turn = Promise.allSettled(productIds.map((id) => lastInLine.get(id))).then(work);
  for (const id of productIds) lastInLine.set(id, turn);
  try {
    return await turn;
  } finally {
    for (const id of productIds) if (lastInLine.get(id) === turn) lastInLine.delete(id);
  }
}
