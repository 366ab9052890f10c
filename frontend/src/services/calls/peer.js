// The WebRTC connection. Only the caller ever offers, so two offers cannot cross.
import { tuneDescription } from '@haatbaat/domain/calls/tuning.js';

// One candidate that this phone cannot use does not spoil the others.
const ignoreUnusableRoute = () => {};

const routeIn = (stats) =>
  stats.get([...stats.values()].find(({ type }) => type === 'transport')?.selectedCandidatePairId);

/** `send` and `receive` carry `{ offer }`, `{ answer, slow }`, `{ candidate }` and `{ restart }`, in order. */
export function createPeer({
  kit,
  iceServers,
  isCaller,
  video,
  microphone,
  isSlow,
  send,
  onLink,
  onTrack,
  onError,
}) {
  const connection = new kit.RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
  const videoLine = () =>
    connection.getTransceivers().find(({ receiver }) => receiver.track?.kind === 'video');
  let steps = Promise.resolve();
  let camera = null;
  let offerIsOut = false;
  let restartWanted = false;
  let bothTunedSlow = false;

  const inTurn = (step) => (value) => (steps = steps.then(() => step(value)).catch(onError));

  async function accept(type, sdp) {
    const slow = isSlow();
    await connection.setRemoteDescription({ type, sdp: tuneDescription(sdp, { slow }) });
    return slow;
  }

  async function offer() {
    const description = await connection.createOffer({ iceRestart: restartWanted });
    [offerIsOut, restartWanted] = [true, false];
    send({ offer: description.sdp });
    await connection.setLocalDescription(description);
  }

  const offerIfNeeded = () =>
    isCaller && !offerIsOut && (restartWanted || (isSlow() && !bothTunedSlow)) && offer();

  async function answer(sdp) {
    const slow = await accept('offer', sdp);
    if (videoLine()) videoLine().direction = 'sendrecv';
    await showCamera(camera);
    const description = await connection.createAnswer();
    send({ answer: description.sdp, slow });
    await connection.setLocalDescription(description);
  }

  function restartIce() {
    if (!isCaller) return send({ restart: true });
    restartWanted = true;
    return offerIfNeeded();
  }

  function showCamera(stream) {
    camera = stream;
    return videoLine()?.sender.replaceTrack(stream?.getVideoTracks()[0] ?? null);
  }

  async function receive(message) {
    if (message.candidate) await connection.addIceCandidate(message.candidate).catch(ignoreUnusableRoute);
    if (message.restart && isCaller) await restartIce();
    if (message.offer) await answer(message.offer);
    if (message.answer) {
      bothTunedSlow = (await accept('answer', message.answer)) && message.slow;
      offerIsOut = false;
      await offerIfNeeded();
    }
  }

  connection.addEventListener(
    'icecandidate',
    ({ candidate }) => candidate && send({ candidate: candidate.toJSON() }),
  );
  connection.addEventListener('connectionstatechange', () => onLink(connection.connectionState));
  connection.addEventListener('track', ({ track }) => onTrack(track));
  connection.addTrack(microphone.getAudioTracks()[0], microphone);
  if (isCaller && video) connection.addTransceiver('video', { direction: 'sendrecv', streams: [microphone] });
  if (isCaller) inTurn(offer)();

  return {
    receive: inTurn(receive),
    showCamera: inTurn(showCamera),
    restartIce: inTurn(restartIce),
    retune: inTurn(offerIfNeeded),
    /** NaN while there is no estimate. */
    uplinkKbps: () =>
      connection.getStats().then(
        (stats) => routeIn(stats)?.availableOutgoingBitrate / 1000,
        () => NaN,
      ),
    close: () => connection.close(),
  };
}
