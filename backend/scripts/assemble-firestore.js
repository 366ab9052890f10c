import { writeFirestoreFiles } from '../firestore/assemble.js';

writeFirestoreFiles();
