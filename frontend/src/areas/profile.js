import { EditProfileScreen } from '../screens/Profile/EditProfileScreen.jsx';
import { profileSenders } from '../services/profile/member.js';

export default {
  screens: {
    EditProfile: { getComponent: () => EditProfileScreen, title: 'profile.editTitle', path: 'profile' },
  },
  senders: profileSenders,
};
