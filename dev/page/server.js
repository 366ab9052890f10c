import { rm } from 'node:fs/promises';
import cors from 'cors';
import { Eta } from 'eta';
import express from 'express';
import { addresses, inProject } from '../environment.js';
import { gatewayRouter } from '../gateway/router.js';
import { SAMPLE_MEMBERS } from '../seed/members.js';
import { listen } from '../stack/listen.js';
import { streamsRouter } from '../streams/router.js';
import { inbox, inboxRouter } from './inbox.js';
import { MEDIA_FOLDER, mediaRouter } from './mediaFolder.js';

const templates = new Eta({ views: inProject('dev/page') });

export async function startDevPage(host) {
  const app = express()
    .use(cors({ maxAge: 86400 }), inboxRouter)
    .use('/media', mediaRouter)
    .use('/gateway', gatewayRouter)
    .use('/streams', streamsRouter)
    .get('/', (_, response) =>
      response.send(templates.render('page', { addresses, inbox, members: SAMPLE_MEMBERS })),
    );
  const stop = await listen(app, addresses.ports.devPage, host);
  // The emulators start empty, so nothing points at the files of an earlier run.
  await rm(MEDIA_FOLDER, { recursive: true, force: true });
  return stop;
}
