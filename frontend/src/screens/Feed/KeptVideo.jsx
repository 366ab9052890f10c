import { VideoPlayer } from '../../components/VideoPlayer.jsx';
import { useKeptUri } from '../../hooks/useKeptUri.js';
import { useSession } from '../../hooks/useSession.js';

/** A video that is still only on this phone. */
export function KeptVideo({ video }) {
  const { files } = useSession();
  return (
    <VideoPlayer
      key={video.keptAs}
      load={() => files.uriOf(video.keptAs)}
      posterUrl={useKeptUri(video.thumbnail)}
      durationSec={video.durationSec}
      sizeBytes={video.sizeBytes}
    />
  );
}
