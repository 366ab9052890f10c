import { StartTogetherScreen } from '../screens/Together/StartTogetherScreen.jsx';
import { TogetherListScreen } from '../screens/Together/TogetherListScreen.jsx';
import { TogetherScreen } from '../screens/Together/TogetherScreen.jsx';
import { togetherSenders } from '../services/together/sharedOrders.js';

export default {
  screens: {
    TogetherList: { component: TogetherListScreen, title: 'together.title', path: 'together' },
    StartTogether: { component: StartTogetherScreen, title: 'together.title', path: 'together/new' },
    Together: { component: TogetherScreen, title: 'together.title', path: 'together/:sharedId' },
  },
  senders: togetherSenders,
};
