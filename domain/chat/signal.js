// A call's offer, answer or candidates, sealed between two devices so that the server cannot put
// itself in the middle. `place` is `{ callId, id, from }`: the signal's path and its sender's uid.
import { openBox, sealBox } from './box.js';
import { decodeJson, encodeJson } from './bytes.js';
import { kidOf } from './device.js';

const bind = (place, fromKid, toKid) => ['call-signal', place.callId, place.id, place.from, fromKid, toKid];

/** The cipher text, or null if the other device's key is unusable. */
export async function sealSignal(device, place, peerKey, signal) {
  const secret = await device.agree(peerKey);
  return secret && sealBox(device, secret, bind(place, device.kid, kidOf(peerKey)), encodeJson(signal));
}

/** The signal, or null. */
export async function openSignal(device, place, peerKey, cipherText) {
  const bytes = openBox(await device.agree(peerKey), bind(place, kidOf(peerKey), device.kid), cipherText);
  return bytes && decodeJson(bytes);
}
