const MAX_COPIES = 3;

/**
 * Runs `send(signal)`, which must be safe to repeat. A request that a knock has overtaken is most likely on a dead
 * socket, so a copy joins it, and the first answer stands.
 */
export function resendIfOvertaken(connection, signal, send) {
  const copies = [];
  let stopDoubting;

  function endAllBut(winner) {
    stopDoubting();
    for (const copy of copies.splice(0)) if (copy !== winner) copy.abort();
  }

  return new Promise((resolve, reject) => {
    function sendCopy() {
      const copy = new AbortController();
      signal.addEventListener('abort', () => copy.abort());
      const isFirst = copies.push(copy) === 1;
      if (copies.length < MAX_COPIES) stopDoubting = connection.doubt(sendCopy);
      send(copy.signal)
        .then((answer) => {
          if (!isFirst) connection.reportBreak();
          resolve(answer);
        }, reject)
        .then(() => endAllBut(copy));
    }
    if (!signal.aborted) sendCopy();
  });
}
