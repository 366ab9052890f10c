// What a call needs from the phone. It is reached only through loadCallKit.
import { RING_TIME } from '@haatbaat/domain/calls/rules.js';
import { SECOND } from '@haatbaat/domain/time.js';
import InCallManager from 'react-native-incall-manager';

export { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

// A pattern begins with the wait before its first buzz.
const BUZZ_AND_REST = [0, ...Array.from({ length: 23 }, () => [1200, 800]).flat()];

/** Stopping a track only mutes it here. */
export const releaseStream = (stream) => stream.release();

export const sound = {
  hasSpeakerSwitch: true,
  ring: () => InCallManager.startRingtone('_DEFAULT_', BUZZ_AND_REST, 'default', RING_TIME / SECOND),

  /** Routes sound for talking, and darkens the screen at the ear. */
  begin({ video }) {
    InCallManager.stopRingtone();
    InCallManager.start({ media: video ? 'video' : 'audio' });
  },

  setRingback: (on) => (on ? InCallManager.startRingback('_DTMF_') : InCallManager.stopRingback()),
  setSpeaker: (on) => InCallManager.setForceSpeakerphoneOn(on),

  // A phone plays the other side's track by itself.
  hear() {},

  end() {
    InCallManager.stopRingtone();
    InCallManager.stopRingback();
    InCallManager.stop();
  },
};
