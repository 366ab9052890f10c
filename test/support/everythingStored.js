import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addresses } from '../../dev/environment.js';
import { PROJECT_ID } from '../../dev/frontend/addresses.js';
import { MEDIA_FOLDER } from '../../dev/page/mediaFolder.js';

/** Every document at every depth, in Firestore's own JSON. */
export async function allDocuments(projectId = PROJECT_ID) {
  const response = await fetch(
    `http://${addresses.firestoreHost}/v1/projects/${projectId}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  return (await response.json()).flatMap(({ document }) => document ?? []);
}

/** The documents, Auth users and media files of the running stack that hold any of `texts`. */
export async function placesHolding({ auth }, texts) {
  const files = (await readdir(MEDIA_FOLDER, { recursive: true, withFileTypes: true })).filter((entry) =>
    entry.isFile(),
  );
  const contents = [
    ...(await allDocuments()).map((document) => [
      document.name.split('/documents/')[1],
      JSON.stringify(document),
    ]),
    ...(await auth.listUsers()).users.map((user) => [`auth/${user.uid}`, JSON.stringify(user)]),
    // Another test may remove one of its own files meanwhile.
    ...(await Promise.all(
      files.map(async ({ parentPath, name }) => [
        `media/${name}`,
        await readFile(join(parentPath, name)).catch(() => ''),
      ]),
    )),
  ];
  return contents
    .filter(([, content]) => texts.some((text) => content.includes(text)))
    .map(([place]) => place);
}
