// What a question and an answer may hold. A draft has its files on the phone; what is sent has their URLs.
import { mixed, number, object } from 'yup';
import { CROP_IDS, cropName } from '../crops/index.js';
import { choice, documentId, fault, text } from '../fields.js';
import { LANGUAGE_CODES } from '../languages.js';
import { MAX_VOICE_SECONDS } from '../media/voice.js';

export const PROBLEMS = ['pest', 'disease', 'growth', 'water', 'other'];

export const TITLE_LENGTH = { min: 10, max: 150 };
export const MAX_BODY_LENGTH = 3000;
export const MAX_FOLLOW_UPS = 20;

const optional = (field) => field.notRequired().default(null);
const url = () => text({ max: 1000 });
const body = () => text({ max: MAX_BODY_LENGTH, multiline: true });

const keptFiles = { photo: optional(mixed()), voice: optional(mixed()) };
const uploadedFiles = {
  photoUrl: url(),
  thumbUrl: url(),
  voiceUrl: url(),
  voiceSec: number().integer().min(0).max(MAX_VOICE_SECONDS).default(0),
};

export const NO_CONTENT = { body: '', photoUrl: '', thumbUrl: '', voiceUrl: '', voiceSec: 0 };

export const uploadsOf = ({ photoUrl, thumbUrl, voiceUrl }) => [photoUrl, thumbUrl, voiceUrl].filter(Boolean);

export const saysSomething = (writing) =>
  Boolean(writing.body?.trim() || writing.photo || writing.voice || writing.photoUrl || writing.voiceUrl);

const questionFields = {
  title: text(TITLE_LENGTH),
  body: body(),
  cropTag: optional(choice(CROP_IDS)),
  problem: optional(choice(PROBLEMS)),
};

const answerFields = {
  body: body().test('empty', fault('forums/empty'), (_, { parent }) => saysSomething(parent)),
  productId: optional(documentId()),
};

const sentFields = { ...uploadedFiles, id: documentId(), language: choice(LANGUAGE_CODES) };

export const questionDraftSchema = object({ ...questionFields, ...keptFiles });
export const answerDraftSchema = object({ ...answerFields, ...keptFiles });

export const questionSchema = object({ ...questionFields, ...sentFields, groupId: optional(documentId()) });

export const answerSchema = object({
  ...answerFields,
  ...sentFields,
  questionId: documentId(),
  // The time of the asker's latest words on the writer's screen. A later follow-up still needs its reply.
  seenUntil: optional(number().integer().min(0)),
});

/** The title of a question that is spoken, not typed. */
export function suggestTitle(t, { cropTag, problem }) {
  const trouble = t(`forums.titles.${problem ?? 'other'}`);
  return cropTag ? `${cropName(t, cropTag)}: ${trouble}` : trouble;
}
