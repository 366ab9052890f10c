/**
 * Runs `send(signal)`, which must be safe to repeat. A request that a knock has overtaken is most likely on a dead
 * socket, so a copy joins it, and the first answer stands. There is only one copy, since the server may just be busy.
 */
export async function resendIfOvertaken(connection, signal, send) {
  const [first, copy] = [new AbortController(), new AbortController()];
  const endBoth = () => [first, copy].forEach((request) => request.abort());
  if (signal.aborted) endBoth();
  signal.addEventListener('abort', endBoth);

  let stopDoubting;
  let loser;
  const overtaken = new Promise((resolve) => (stopDoubting = connection.doubt(resolve)));
  const race = (own, rival) => send(own.signal).finally(() => (loser ??= rival));
  try {
    const answer = await Promise.race([race(first, copy), overtaken.then(() => race(copy, first))]);
    if (loser === first) connection.reportBreak();
    return answer;
  } finally {
    stopDoubting();
    loser.abort();
  }
}
