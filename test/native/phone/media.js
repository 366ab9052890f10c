// The native halves of expo-audio and expo-video. Their own JavaScript runs on top.
const { SharedObject } = globalThis.expo;
const nothing = async () => {};
const allowed = async () => ({ granted: true });

const RECORDED_SECONDS = 7;

class AudioPlayer extends SharedObject {
  paused = true;
  constructor() {
    super();
    this.#report();
  }
  play() {
    this.paused = false;
    this.#report();
  }
  pause() {
    this.paused = true;
    this.#report();
  }
  async seekTo() {}
  setPlaybackRate() {}
  setActiveForLockScreen() {}
  clearLockScreenControls() {}
  remove() {}
  release() {}
  #report() {
    setTimeout(() => this.emit('playbackStatusUpdate', { isLoaded: true, currentTime: 0, duration: 60 }));
  }
}

class AudioRecorder extends SharedObject {
  async prepareToRecordAsync() {}
  record() {}
  getStatus() {
    return { durationMillis: RECORDED_SECONDS * 1000 };
  }
  async stop() {
    const { File, Paths } = await import('expo-file-system');
    const file = new File(Paths.cache, 'recording.m4a');
    file.write(new Uint8Array(RECORDED_SECONDS * 2000));
    this.uri = file.uri;
  }
  release() {}
}

class VideoPlayer extends SharedObject {
  status = 'readyToPlay';
  duration = 16;
  constructor() {
    super();
    setTimeout(() => this.emit('statusChange', { status: this.status }));
  }
  play() {
    this.emit('playingChange', { isPlaying: true });
  }
  pause() {
    this.emit('playingChange', { isPlaying: false });
  }
  async replaceAsync() {}
  release() {}
}

export const ExpoAudio = {
  AudioPlayer,
  AudioRecorder,
  setAudioModeAsync: nothing,
  getRecordingPermissionsAsync: allowed,
};

export const ExpoVideo = {
  VideoPlayer,
  setVideoCacheSizeAsync: nothing,
  clearVideoCacheAsync: nothing,
  getCurrentVideoCacheSize: () => 0,
};
