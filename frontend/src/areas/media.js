import { MediaScreen } from '../screens/Media/MediaScreen.jsx';
import { MiniPlayer } from '../screens/Media/MiniPlayer.jsx';
import { PodcastScreen } from '../screens/Media/PodcastScreen.jsx';
import { WatchScreen } from '../screens/Media/WatchScreen.jsx';
import { capDownloads, clearDownloads } from '../services/device/downloads';
import { listeningOf } from '../services/media/listening.js';

// The video cache refuses changes while a player is still closing. The next launch caps it again.
const letGo = () => {};

export default {
  tabs: { Media: { getComponent: () => MediaScreen } },
  screens: {
    Podcast: { getComponent: () => PodcastScreen, title: 'media.kinds.podcast', path: 'podcast/:showId' },
    Watch: { getComponent: () => WatchScreen, title: 'media.watch', path: 'watch/:itemId' },
  },
  Dock: MiniPlayer,
  start(session) {
    capDownloads().catch(letGo);
    return listeningOf(session).close;
  },
  erase: () => clearDownloads().catch(letGo),
};
