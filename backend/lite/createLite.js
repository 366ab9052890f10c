// The feature-phone pages: plain HTML for a keypad, a 240 px screen and GPRS.
import { remember } from '@haatbaat/domain/remember.js';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import express from 'express';
import { answerChatCall } from './chatCalls.js';
import { createRenderer } from './renderer.js';
import { servePage } from './servePage.js';

/**
 * `path` is where a browser sees the pages, and `loadAssets` gives what scripts/buildLiteAssets.js makes.
 * Request bodies arrive parsed, as they do in every Function.
 */
export function createLite(context, { path, loadAssets }) {
  const loadSite = remember(async () => ({ context, path, ...createRenderer(await loadAssets(), path) }));
  const withSite = (handle) => async (request, response) => {
    const site = await loadSite();
    return handle(site, request, response.set(site.headers));
  };

  const router = express
    .Router()
    .get('/chat.js', withSite(serveScript))
    .post('/call', withSite(answerChatCall))
    .all('/{*page}', withSite(servePage));

  // Firebase Hosting passes the /lite prefix on, and the Function's own address strips it.
  return express()
    .disable('x-powered-by')
    .enable('trust proxy')
    .use(compression({ threshold: 300 }), cookieParser())
    .use('/lite', router)
    .use(router);
}

async function serveScript({ script, packedScript, scriptVersion }, request, response) {
  if (request.query.v === scriptVersion) response.set('Cache-Control', 'public, max-age=31536000, immutable');
  response.type('js').vary('Accept-Encoding');
  if (request.acceptsEncodings('br')) response.set('Content-Encoding', 'br').send(await packedScript());
  else response.send(script);
}
