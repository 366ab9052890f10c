import { memo } from 'react';
import { useSteady } from '../hooks/useLatest.js';

/** For a field that is costly to draw, so that a letter typed elsewhere in its form does not draw it again. */
export function memoField(Field) {
  const Remembered = memo(Field);
  return function SteadyField({ onChange, ...props }) {
    return <Remembered {...props} onChange={useSteady(onChange)} />;
  };
}
