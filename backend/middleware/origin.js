// Which network a request came from. A caller can put anything in X-Forwarded-For, but Google's front
// end then adds the address that it really saw, so only the last entry is believed.
import ipaddr from 'ipaddr.js';

/** One IPv6 subscriber has a whole /64 to pick addresses from. */
function networkOf(text = '') {
  if (!ipaddr.isValid(text.trim())) return undefined;
  const address = ipaddr.process(text.trim());
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

const peerOf = (request) => networkOf(request.get('X-Forwarded-For')?.split(',').at(-1));

export const directOrigin = (request) => ({ network: peerOf(request) });

/**
 * Behind Firebase Hosting the peer is Hosting, which names the caller in a header of its own. Somebody who
 * calls the Function directly can forge that header, so the peer is kept as the `relay`, to be limited too.
 */
export function hostedOrigin(request) {
  const network = networkOf(request.get('Fastly-Client-IP'));
  return network ? { network, relay: peerOf(request) } : directOrigin(request);
}
