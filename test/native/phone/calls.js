// The native halves of react-native-webrtc and react-native-incall-manager. No call ever connects.
import { randomUUID } from 'node:crypto';

/** A module on which every method that is not listed does nothing. */
const quietModule = (methods) => new Proxy(methods, { get: (own, name) => (own[name] ??= jest.fn()) });

const track = (kind) => ({ id: randomUUID(), kind, enabled: true, readyState: 'live', settings: {} });
const rtpParameters = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };

function line(kind, transceiverOrder) {
  const sender = { id: randomUUID(), rtpParameters };
  const receiver = { id: randomUUID(), rtpParameters, track: { ...track(kind), remote: true } };
  return { transceiverOrder, sender, transceiver: { direction: 'sendrecv', sender, receiver } };
}

const offer = async () => ({ sdpInfo: { type: 'offer', sdp: 'v=0\r\n' }, transceiversInfo: [] });

export const WebRTCModule = quietModule({
  requestPermission: async () => true,
  getUserMedia: (wanted, give) => give(randomUUID(), [track(wanted.audio ? 'audio' : 'video')]),
  enumerateDevices: (give) => give([{ kind: 'videoinput' }, { kind: 'videoinput' }]),
  peerConnectionInit: () => true,
  peerConnectionAddTrack: () => line('audio', 0),
  peerConnectionAddTransceiver: () => line('video', 1),
  peerConnectionCreateOffer: offer,
  peerConnectionSetLocalDescription: offer,
});

export const InCallManager = quietModule({});
