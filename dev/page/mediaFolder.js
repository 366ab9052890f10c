// The server of the folder `MediaStore`, through which two members on this machine exchange files.
import { randomBytes } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { MAX_FILE_BYTES } from '@haatbaat/domain/files.js';
import express from 'express';
import { addresses, inProject, shift } from '../environment.js';

export const MEDIA_FOLDER = inProject(`.cache/media-${shift}`);

const STORED_FILE = /\/media\/([\w-]+)\/(\w+(?:\.\w+)?)$/;
const ENCRYPTION_ALLOWANCE = 4096;

/** Stores bytes as `userId`'s upload and gives their URL. Sample data calls it too. */
export async function storeMedia(userId, name, bytes, origin = addresses.devPageUrl) {
  const owner = userId.replace(/[^\w-]/g, '');
  const file = randomBytes(8).toString('hex') + extname(name).replace(/[^.\w]/g, '');
  await mkdir(join(MEDIA_FOLDER, owner), { recursive: true });
  await writeFile(join(MEDIA_FOLDER, owner, file), bytes);
  return `${origin}/media/${owner}/${file}`;
}

export const mediaRouter = express
  .Router()
  .post(
    '/upload',
    express.raw({ type: () => true, limit: MAX_FILE_BYTES + ENCRYPTION_ALLOWANCE }),
    async (request, response) => {
      const { userId, name } = request.query;
      response.json({ url: await storeMedia(userId, name, request.body, `http://${request.get('Host')}`) });
    },
  )
  .post('/remove', express.json(), async (request, response) => {
    const [, owner, file] = STORED_FILE.exec(request.body.url) ?? [];
    if (file && owner === request.body.userId) await rm(join(MEDIA_FOLDER, owner, file), { force: true });
    response.status(204).end();
  })
  .use(express.static(MEDIA_FOLDER, { immutable: true, maxAge: '1y' }));
