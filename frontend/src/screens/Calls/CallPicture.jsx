import { lazy, Suspense } from 'react';
import { StyleSheet } from 'react-native';
import { loadCallKit } from '../../services/device/loadCallKit.js';

const RTCView = lazy(async () => ({ default: (await loadCallKit()).RTCView }));

/** Fills its parent with a stream's picture. */
export function CallPicture({ stream, mirror = false, onTop = false }) {
  return (
    <Suspense>
      <RTCView
        streamURL={stream.toURL()}
        objectFit="cover"
        mirror={mirror}
        zOrder={Number(onTop)}
        style={StyleSheet.absoluteFill}
      />
    </Suspense>
  );
}
