export const { MediaStream, RTCPeerConnection } = window;
export const { mediaDevices } = navigator;

export const releaseStream = (stream) => stream.getTracks().forEach((track) => track.stop());

const voice = new Audio();
let tone = null;

function stopTone() {
  tone?.close();
  tone = null;
}

/** The Indian double ring, every three seconds for a minute. */
function startTone(frequency) {
  stopTone();
  tone = new AudioContext();
  const volume = new GainNode(tone, { gain: 0 });
  for (let second = 0; second < 60; second += 3) {
    for (const start of [second, second + 0.6])
      volume.gain.setValueAtTime(0.15, start).setValueAtTime(0, start + 0.4);
  }
  const note = new OscillatorNode(tone, { frequency });
  note.connect(volume).connect(tone.destination);
  note.start();
}

export const sound = {
  hasSpeakerSwitch: false,
  ring: () => startTone(880),
  begin: stopTone,
  setRingback: (on) => (on ? startTone(400) : stopTone()),
  hear: (track) => Object.assign(voice, { autoplay: true, srcObject: new MediaStream([track]) }),
  end() {
    stopTone();
    voice.srcObject = null;
  },
};
