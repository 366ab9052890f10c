import { countComment, countLike } from '../services/feed/counts.js';
import { alignReader, deliverToFriends } from '../services/feed/readers.js';
import { clearDeletedPost } from '../services/feed/removal.js';
import { countTowardsPause } from '../services/limits/floods.js';

const isFriend = (side) => side?.status === 'accepted';

export default {
  postCreated: {
    created: 'posts/{postId}',
    run: (context, { params }) => deliverToFriends(context, params.postId),
  },
  postDeleted: {
    created: 'postRemovals/{postId}',
    run: (context, { params, after }) => clearDeletedPost(context, params.postId, after),
  },
  commentWritten: { written: 'comments/{commentId}', run: countComment },
  likeWritten: {
    written: 'likes/{likeId}',
    async run(context, event) {
      await countLike(context, event);
      if (event.after) await countTowardsPause(context, event.after.userId, 'likes');
    },
  },
  friendshipWritten: {
    written: 'friendships/{sideId}',
    async run(context, { before, after }) {
      if (isFriend(before) === isFriend(after)) return;
      const { userId, friendId } = after ?? before;
      await alignReader(context, userId, friendId);
    },
  },
};
