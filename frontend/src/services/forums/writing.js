// Questions and answers wait in the queue with their kept photo and recording.
import { isPassing, UNREACHABLE } from '@haatbaat/domain/errors.js';
import { uploadsOf } from '@haatbaat/domain/forums/writing.js';
import { MAX_VOICE_SECONDS } from '@haatbaat/domain/media/voice.js';
import { dropFile, removeUpload, uploadFile } from '../session/uploads.js';
import { leaveQueues } from './marks.js';
import { dropFromList, ownQuestions, thread, threadKey } from './resources.js';

const filesOf = ({ photo, voice }) =>
  [
    { field: 'voiceUrl', kind: 'voice', file: voice },
    { field: 'thumbUrl', kind: 'thumbnail', file: photo?.thumbnail },
    { field: 'photoUrl', kind: 'photo', file: photo },
  ].filter(({ file }) => file);

export const dropFiles = (session, writing) =>
  Promise.all(filesOf(writing).map(({ file }) => dropFile(session, file)));

/** Gives the new question's id. */
export async function askQuestion(session, question) {
  const id = session.newId();
  await session.queue.add({ id, kind: 'question', payload: question });
  return id;
}

export const answerQuestion = (session, answer) =>
  session.queue.add({ id: session.newId(), kind: 'answer', lane: answer.questionId, payload: answer });

export async function discardWriting(session, { id, payload, error }) {
  await session.queue.discard(id);
  await dropFiles(session, payload);
  // After a fault of the server's, the writing may have been stored all the same.
  for (const url of isPassing(error) ? [] : uploadsOf(payload)) {
    await removeUpload(session, url);
  }
}

export async function deleteQuestion(session, questionId) {
  await session.call('forums.deleteQuestion', { questionId });
  await dropFromList(session, ownQuestions, questionId);
  await session.cache.remove(threadKey(questionId));
}

export const deleteAnswer = (session, answerId) => session.call('forums.deleteAnswer', { answerId });

async function withUploads(session, writing, { signal, saveProgress }) {
  let uploaded = writing;
  for (const { field, kind, file } of filesOf(writing).filter((one) => !writing[one.field])) {
    uploaded = { ...uploaded, [field]: await uploadFile(session, file, kind, { signal }) };
    await saveProgress(uploaded);
  }
  const { photo, voice, product, ...fields } = uploaded;
  return { ...fields, ...(voice && { voiceSec: Math.min(Math.ceil(voice.durationSec), MAX_VOICE_SECONDS) }) };
}

/** An item stays in the queue until its stored copy is on the phone, so it is never missing from the screen. */
async function fetchAfterWrite(session, resource) {
  // Touching the saved copy makes a fetch that began before the write start again.
  await session.cache.update(resource.key, (saved) => saved);
  await session.refresh(resource).catch((error) => {
    if (error.code === UNREACHABLE) throw error;
  });
}

async function sendQuestion(session, question, { id, ...progress }) {
  await session.call('forums.ask', { ...(await withUploads(session, question, progress)), id });
  await Promise.all(
    [thread(id, question.language), ownQuestions].map((resource) => fetchAfterWrite(session, resource)),
  );
  await dropFiles(session, question);
}

async function sendAnswer(session, answer, { id, ...progress }) {
  await session.call('forums.answer', { ...(await withUploads(session, answer, progress)), id });
  await leaveQueues(session, answer.questionId);
  await fetchAfterWrite(session, thread(answer.questionId, answer.language));
  await dropFiles(session, answer);
}

export const writingSenders = { question: sendQuestion, answer: sendAnswer };
