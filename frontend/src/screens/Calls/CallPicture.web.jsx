import { useCallback } from 'react';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' };

/** Fills its parent with a stream's picture. */
export function CallPicture({ stream, mirror = false }) {
  const attach = useCallback((video) => void (video && (video.srcObject = stream)), [stream]);
  return (
    <video
      ref={attach}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ ...FILL, transform: mirror ? 'scaleX(-1)' : 'none' }}
    />
  );
}
