import { readFileSync } from 'node:fs';

const PAGE = readFileSync(new URL('../../docs/adapters.md', import.meta.url), 'utf8');

/** The code that docs/adapters.md gives for `backend` or `frontend`. */
export const adapterCodeFromDocs = (side) =>
  PAGE.split('```')
    .find((block) => block.startsWith(`js\n// ${side}/adapters.js`))
    .slice(3);
