import { AppError, rejectAs } from '@haatbaat/domain/errors.js';

const PICTURE = { width: 480, height: 360, frameRate: 15 };
const REFUSALS = ['NotAllowedError', 'SecurityError'];

/** One call's microphone and camera. Whatever opens after it was closed is released at once. */
export function createCapture({ mediaDevices, releaseStream }) {
  const open = new Map();
  let closed = false;

  function release(kind) {
    const { stream } = open.get(kind) ?? {};
    open.delete(kind);
    if (stream) releaseStream(stream);
  }

  async function take(kind, constraints) {
    release(kind);
    if (closed) return null;
    const request = {};
    open.set(kind, request);
    request.stream = await mediaDevices.getUserMedia({ [kind]: constraints });
    if (open.get(kind) === request) return request.stream;
    releaseStream(request.stream);
    return null;
  }

  return {
    microphone: () =>
      take('audio', true).catch((cause) =>
        Promise.reject(
          new AppError(
            REFUSALS.includes(cause.name) ? 'permission/microphone' : 'voice/failed',
            {},
            { cause },
          ),
        ),
      ),

    /** The other camera is let go first, because a cheap phone cannot hold two. */
    camera: (facingMode) =>
      take('video', { ...PICTURE, facingMode }).catch(rejectAs('permission/call-camera')),

    releaseCamera: () => release('video'),

    hasTwoCameras: async () =>
      (await mediaDevices.enumerateDevices()).filter(({ kind }) => kind === 'videoinput').length > 1,

    close() {
      closed = true;
      [...open.keys()].forEach(release);
    },
  };
}
