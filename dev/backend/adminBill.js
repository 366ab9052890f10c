// Counts what Firestore would bill for this process's Admin SDK, at the client that all its requests go through.
import { v1 } from 'firebase-admin/firestore';

const COUNTED_FOR_ONE_READ = 1000;

export const readsOfQuery = (documents) => Math.max(documents, 1);
const readsOfCount = (count) => readsOfQuery(Math.ceil(count / COUNTED_FOR_ONE_READ));

/** From the replies to one request. They have the same shape in gRPC and REST. */
export const READS_OF = {
  batchGetDocuments: (replies) => replies.filter(({ found, missing }) => found || missing).length,
  runQuery: (replies) => readsOfQuery(replies.filter(({ document }) => document).length),
  runAggregationQuery: (replies) =>
    readsOfCount(Object.values(replies.find(({ result }) => result).result.aggregateFields)[0].integerValue),
};

/** Gives `{ reads, writes }`, which go up from then on. */
export function meterAdminSdk() {
  const bill = { reads: 0, writes: 0 };
  const client = v1.FirestoreClient.prototype;

  function follow(method, note) {
    const send = client[method];
    client[method] = function (request, ...options) {
      const outcome = send.call(this, request, ...options);
      note(outcome, request);
      return outcome;
    };
  }
  for (const [method, readsOf] of Object.entries(READS_OF)) {
    follow(method, (stream) => {
      const replies = [];
      stream.on('data', (reply) => replies.push(reply)).on('end', () => (bill.reads += readsOf(replies)));
    });
  }
  for (const method of ['commit', 'batchWrite']) {
    follow(method, (stored, { writes = [] }) =>
      stored.then(
        () => (bill.writes += writes.length),
        () => {},
      ),
    );
  }
  return bill;
}
