/** Runs in the page. SQLite is in a worker, and a page that waits for it has not finished. */
export function followWorkers() {
  const unanswered = new Set();
  const noteAnswer = ({ data }) => unanswered.delete(data.id);
  window.Worker = class extends Worker {
    postMessage(question) {
      unanswered.add(question.id);
      this.addEventListener('message', noteAnswer);
      super.postMessage(question);
    }
  };
  window.whenIdle = async () => {
    do await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
    while (unanswered.size > 0);
  };
}
