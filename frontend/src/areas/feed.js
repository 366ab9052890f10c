import { FeedScreen } from '../screens/Feed/FeedScreen.jsx';
import { GroupPostsScreen } from '../screens/Feed/GroupPostsScreen.jsx';
import { NewPostScreen } from '../screens/Feed/NewPostScreen.jsx';
import { PostScreen } from '../screens/Feed/PostScreen.jsx';
import { postSenders } from '../services/feed/posts.js';
import { reactionSenders } from '../services/feed/reactions.js';

export default {
  tabs: { Feed: { getComponent: () => FeedScreen } },
  screens: {
    NewPost: { getComponent: () => NewPostScreen, title: 'feed.write', path: 'new-post' },
    Post: { getComponent: () => PostScreen, title: 'feed.postTitle', path: 'post/:postId' },
    GroupPosts: {
      getComponent: () => GroupPostsScreen,
      title: 'feed.groupPosts',
      path: 'group-posts/:groupId',
    },
  },
  senders: { ...postSenders, ...reactionSenders },
};
