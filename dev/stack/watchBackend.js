import { utimesSync } from 'node:fs';
import { writeFirestoreFiles } from '@haatbaat/backend/firestore/assemble.js';
import { inProject } from '../environment.js';
import { fingerprint } from './fingerprint.js';

/** The emulators watch only the dev entry and the assembled rules, so pass other edits on to those. */
export function watchBackend() {
  const folders = ['backend', 'domain'];
  let seen = fingerprint(folders);
  const timer = setInterval(() => {
    try {
      const current = fingerprint(folders);
      if (current === seen) return;
      seen = current;
      utimesSync(inProject('dev/backend/index.js'), new Date(), new Date());
      writeFirestoreFiles();
    } catch (error) {
      console.error(`The backend was not reloaded: ${error.message}`);
    }
  }, 3000);
  return () => clearInterval(timer);
}
