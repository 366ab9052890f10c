import { StartTogetherScreen } from '../screens/Together/StartTogetherScreen.jsx';
import { TogetherListScreen } from '../screens/Together/TogetherListScreen.jsx';
import { TogetherScreen } from '../screens/Together/TogetherScreen.jsx';
import { togetherSenders } from '../services/together/sharedOrders.js';

export default {
  screens: {
    TogetherList: { getComponent: () => TogetherListScreen, title: 'together.title', path: 'together' },
    StartTogether: { getComponent: () => StartTogetherScreen, title: 'together.title', path: 'together/new' },
    Together: { getComponent: () => TogetherScreen, title: 'together.title', path: 'together/:sharedId' },
  },
  senders: togetherSenders,
};
