import { doc, getDoc, setDoc } from 'firebase/firestore/lite';

/**
 * Creates a document with a client-made id. If the first reply was lost, the rules refuse the
 * retry because the id exists, so a refusal is checked by reading the document back.
 */
export async function createDocument(session, path, fields, options) {
  try {
    await session.firestore((db) => setDoc(doc(db, path), fields), options);
  } catch (error) {
    if (error.code !== 'access/denied') throw error;
    const stored = await session.firestore((db) => getDoc(doc(db, path)), options);
    if (!stored.exists()) throw error;
  }
}
