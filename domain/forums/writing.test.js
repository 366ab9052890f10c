import { expect, test } from 'vitest';
import { CROP_IDS } from '../crops/index.js';
import { LANGUAGE_CODES } from '../languages.js';
import { loadTranslator } from '../translator.js';
import { EXPERT_TAGS, tagName } from './experts.js';
import { PROBLEMS, questionDraftSchema, suggestTitle } from './writing.js';

test.each(LANGUAGE_CODES)(
  'in %s every crop and problem gives a title of its own that the form accepts',
  async (language) => {
    const t = await loadTranslator(language);
    const titles = [null, ...CROP_IDS].flatMap((cropTag) =>
      PROBLEMS.map((problem) => suggestTitle(t, { cropTag, problem })),
    );
    expect(new Set(titles).size).toBe(titles.length);
    expect(titles.filter((title) => !questionDraftSchema.isValidSync({ title }))).toEqual([]);
    expect([...titles, ...EXPERT_TAGS.map((tag) => tagName(t, tag))].join()).not.toContain('forums.');
  },
);
