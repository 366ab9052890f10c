import { SECOND } from '@haatbaat/domain/time.js';
import { useEffect, useState } from 'react';
import { useKnownLightMode } from '../../hooks/useNetwork.js';
import { useSession } from '../../hooks/useSession.js';

const LATE_AFTER = 4 * SECOND;

/** A ProductPicture's props for a full photo. The link's speed is sampled only if the photo is late. */
export function useSharpPicture(url) {
  const { speed } = useSession();
  const sharpUri = useKnownLightMode() ? null : url;
  const [arrived, setArrived] = useState(null);
  useEffect(() => {
    if (!sharpUri || arrived === sharpUri) return undefined;
    const timer = setTimeout(speed.check, LATE_AFTER);
    return () => clearTimeout(timer);
  }, [speed, sharpUri, arrived]);
  return { sharpUri, onLoad: () => setArrived(sharpUri) };
}
