import { randomUUID } from 'node:crypto';
import { remember } from '@haatbaat/domain/remember.js';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore/lite';
import { addresses } from '../../../dev/environment.js';
import { WORLD } from './world.js';

// The emulator lets this token past the rules.
const SERVER_TOKEN = 'owner';

async function loadRules(projectId, content) {
  const response = await fetch(
    `http://${addresses.firestoreHost}/emulator/v1/projects/${projectId}:securityRules`,
    {
      method: 'PUT',
      body: JSON.stringify({ rules: { files: [{ content }] } }),
    },
  );
  if (!response.ok) throw new Error(`The rules were refused: ${await response.text()}`);
}

/** A new project that holds the WORLD under these rules, with each person's client. */
export async function openWorld(rules) {
  setLogLevel('silent');
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  function connect(mockUserToken) {
    const db = getFirestore(initializeApp({ projectId }, randomUUID()));
    connectFirestoreEmulator(db, addresses.host, addresses.ports.firestore, { mockUserToken });
    return db;
  }
  const server = connect(SERVER_TOKEN);

  /** Stores each `[path, fields]` past the rules. One with no fields is deleted. */
  function put(documents) {
    const batch = writeBatch(server);
    for (const [path, fields] of documents) {
      if (fields) batch.set(doc(server, path), fields);
      else batch.delete(doc(server, path));
    }
    return batch.commit();
  }

  await loadRules(projectId, rules);
  await put(Object.entries(WORLD));
  return { put, as: remember((uid) => connect(uid === 'visitor' ? undefined : { sub: uid })) };
}
