// Keeps one page of messages on the screen. It asks often while people are talking, and seldom after.
import { MINUTE, SECOND } from '@haatbaat/domain/time.js';
import { createOpener } from './opening.js';
import { byId, drawEntries, onPress, showProblem } from './view.js';

const SHORTEST_WAIT = 3 * SECOND;
const LONGEST_WAIT = MINUTE / 2;

// Whatever fails in the background is tried again after the next refresh.
const inBackground = (work) => work.catch(() => {});

/** `onStored(ids)` is told which messages the server has. */
export function followThread(chat, onStored) {
  const { server, device, keys } = chat;
  const openPage = createOpener(chat);
  let last = {};
  let turn = Promise.resolve();
  let wait = SHORTEST_WAIT;
  let readAt = 0;
  let reportedAt = 0;
  let after;
  let timer;

  function tidyUp({ newestAt, needsAt }, entries) {
    if (newestAt > readAt) readAt = newestAt;
    if (needsAt) inBackground(keys.answerNeeds(needsAt));
    entries.forEach((entry) => entry.status === 'waiting' && inBackground(keys.askFor(entry.message.keyId)));
  }

  async function load() {
    await chat.ensurePublished();
    const input = { kid: device.kid, after, readAt: readAt > reportedAt ? readAt : undefined };
    const reply = await server.request('thread', input, last.tag);
    reportedAt = input.readAt || reportedAt;
    if (reply.result) {
      last = reply;
      wait = SHORTEST_WAIT;
    }
    const page = last.result;
    const entries = await openPage(page);
    drawEntries(entries, chat);
    byId('earlier').hidden = !page.next;
    onStored(entries.map((entry) => entry.message && entry.message.id));
    tidyUp(page, entries);
    return page;
  }

  /** What has been read goes with the next load, unless the member leaves before it. */
  const reportOnLeaving = () => void (readAt > reportedAt && server.beacon('markRead', { readAt }));

  /** Loads run one after another, so that an older answer never draws over a newer one. */
  const refresh = () => (turn = turn.then(load, load));

  async function poll() {
    clearTimeout(timer);
    if (document.hidden) return reportOnLeaving();
    wait = Math.min(wait * 1.3, LONGEST_WAIT);
    await refresh().then(() => showProblem(null), showProblem);
    clearTimeout(timer);
    timer = setTimeout(poll, wait);
  }

  function turnTo(cursor) {
    after = cursor;
    return poll().then(() => window.scrollTo(0, 0));
  }

  onPress('newest', () => turnTo(undefined));
  onPress('earlier', () => turnTo(last.result.next));
  document.addEventListener('visibilitychange', poll);
  // The page is hidden only once the next one has come, too late for that one's unread counts.
  window.addEventListener('beforeunload', reportOnLeaving);
  poll();
  return { refresh, current: async () => last.result || refresh(), showNewest: () => turnTo(undefined) };
}
