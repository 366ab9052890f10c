import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { remember } from '@haatbaat/domain/remember.js';
import { Eta } from 'eta';

const sha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);

/** The style and the gate are inline, which saves a round trip each, and are allowed by their hashes. */
const policyFor = ({ style, gate }) =>
  [
    "default-src 'none'",
    `style-src 'sha256-${sha256(style, 'base64')}'`,
    `script-src 'self' 'sha256-${sha256(gate, 'base64')}'`,
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'self'",
    "frame-ancestors 'none'",
  ].join(';');

export function createRenderer({ views, style, gate, script }, path) {
  const eta = new Eta({ rmWhitespace: true });
  for (const [name, source] of Object.entries(views)) eta.loadTemplate(`@${name}`, source);
  const scriptVersion = sha256(script, 'hex').slice(0, 10);
  return {
    script,
    // A sixth smaller than what the middleware makes in its hurry.
    packedScript: remember(() => promisify(brotliCompress)(script)),
    scriptVersion,
    headers: {
      'Cache-Control': 'private, no-store',
      'Content-Security-Policy': policyFor({ style, gate }),
      'X-Content-Type-Options': 'nosniff',
    },
    render: (page) => eta.render('@page', { ...page, path, style, gate, scriptVersion }),
  };
}
