// What is heard and seen in a call: its controls, and its drop to voice on a slow link.
import { isTooSlowForVideo } from '@haatbaat/domain/calls/tuning.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { createCapture } from './capture.js';
import { createPeer } from './peer.js';

const READ_LINK_EVERY = 2 * SECOND;

export function createCallMedia({ kit, store }) {
  const { getState: state, setState: set } = store;
  const capture = createCapture(kit);
  let microphone, peer, send, linkTimer;
  let readings = [];

  function tellPeer() {
    const { muted, camera, slow } = state();
    send?.({ status: { muted, camera: Boolean(camera), slow } });
  }

  function showCamera(camera) {
    readings = [];
    set({ camera });
    peer?.showCamera(camera);
    tellPeer();
  }

  function closeCamera() {
    showCamera(null);
    capture.releaseCamera();
  }

  async function openCamera(facing = state().facing) {
    try {
      showCamera(await capture.camera(facing));
      set({ facing, canFlip: await capture.hasTwoCameras(), error: null });
    } catch (error) {
      closeCamera();
      set({ error });
    }
  }

  /** For the rest of the call: a voice call's bandwidth estimate says nothing of room for video. */
  function becomeSlow() {
    if (state().slow) return;
    set({ slow: true });
    closeCamera();
    peer?.retune();
  }

  async function readLink() {
    if (!state().camera || state().phase !== 'connected') return void (readings = []);
    readings.push(await peer.uplinkKbps());
    if (isTooSlowForVideo(readings)) becomeSlow();
  }

  const onTrack = (track) =>
    track.kind === 'audio' ? kit.sound.hear(track) : set({ peerVideo: new kit.MediaStream([track]) });

  return {
    becomeSlow,
    restartIce: () => peer.restartIce(),

    /** Fails without the microphone. Without the camera it goes on as voice. */
    async open() {
      microphone = await capture.microphone();
      const withCamera = state().video && !state().slow;
      if (microphone) kit.sound.begin({ video: withCamera });
      set({ error: null, speaker: withCamera, hasSpeakerSwitch: kit.sound.hasSpeakerSwitch });
      if (withCamera) await openCamera();
    },

    connect(options) {
      send = options.send;
      peer = createPeer({ ...options, kit, microphone, onTrack, isSlow: () => state().slow });
      if (options.video) showCamera(state().camera);
      else closeCamera();
      linkTimer = setInterval(readLink, READ_LINK_EVERY);
    },

    receive(message) {
      if (!message.status) return peer.receive(message);
      set({ peerMuted: Boolean(message.status.muted), peerCamera: Boolean(message.status.camera) });
      return message.status.slow && becomeSlow();
    },

    controls: {
      toggleMute() {
        set({ muted: !state().muted });
        microphone.getAudioTracks()[0].enabled = !state().muted;
        tellPeer();
      },
      toggleSpeaker() {
        set({ speaker: !state().speaker });
        kit.sound.setSpeaker(state().speaker);
      },
      toggleCamera: () => (state().camera ? closeCamera() : openCamera()),
      flipCamera: () => openCamera(state().facing === 'user' ? 'environment' : 'user'),
    },

    close() {
      clearInterval(linkTimer);
      peer?.close();
      capture.close();
    },
  };
}
