import { documentId } from '@haatbaat/domain/fields.js';
import { pageCursor } from '@haatbaat/domain/pageCursor.js';
import { replyLanguage } from '@haatbaat/domain/text/fields.js';
import { object } from 'yup';
import { readFeed, readGroupPosts, readMemberPosts } from '../services/feed/pages.js';
import { readPost, readRestOfPost } from '../services/feed/post.js';
import { deletePost } from '../services/feed/removal.js';

const onePost = { postId: documentId() };
const paging = { language: replyLanguage(), after: pageCursor() };

const route = (access, fields, service) => ({
  access,
  input: object(fields),
  run: (context, { uid }, input) => service(context, uid, input),
});

export default {
  page: route('signedIn', paging, readFeed),
  ofGroup: route('signedIn', { ...paging, groupId: documentId() }, readGroupPosts),
  ofMember: route('signedIn', { ...paging, authorId: documentId() }, readMemberPosts),
  post: route('signedIn', { ...paging, ...onePost }, readPost),
  rest: route('signedIn', onePost, readRestOfPost),
  delete: route('member', onePost, deletePost),
};
