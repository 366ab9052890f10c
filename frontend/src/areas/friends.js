import { AddFriendScreen } from '../screens/Friends/AddFriendScreen.jsx';
import { FriendsScreen } from '../screens/Friends/FriendsScreen.jsx';
import { MemberScreen } from '../screens/Friends/MemberScreen.jsx';
import { refreshSavedPeople } from '../services/friends/people.js';
import { reportSenders } from '../services/friends/reports.js';

export default {
  screens: {
    Friends: { getComponent: () => FriendsScreen, title: 'friends.title', path: 'friends' },
    AddFriend: { getComponent: () => AddFriendScreen, title: 'friends.add', path: 'add-friend' },
    Member: { getComponent: () => MemberScreen, path: 'member/:uid' },
  },
  senders: reportSenders,
  start: refreshSavedPeople,
};
