import { documentId } from '@haatbaat/domain/fields.js';
import { pageCursor } from '@haatbaat/domain/pageCursor.js';
import { replyLanguage } from '@haatbaat/domain/text/fields.js';
import { object } from 'yup';
import { readFeed, readGroupPosts, readMemberPosts } from '../services/feed/pages.js';
import { readPost, readRestOfPost } from '../services/feed/post.js';
import { deletePost } from '../services/feed/removal.js';
import { route } from './route.js';

const onePost = object({ postId: documentId() });
const paging = object({ language: replyLanguage(), after: pageCursor() });

export default {
  page: route('signedIn', paging, readFeed),
  ofGroup: route('signedIn', paging.shape({ groupId: documentId() }), readGroupPosts),
  ofMember: route('signedIn', paging.shape({ authorId: documentId() }), readMemberPosts),
  post: route('signedIn', paging.concat(onePost), readPost),
  rest: route('signedIn', onePost, readRestOfPost),
  delete: route('member', onePost, deletePost),
};
