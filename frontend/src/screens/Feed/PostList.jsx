import { PagedList } from '../../components/index.js';
import { PostCard } from './PostCard.jsx';

/** A usePostList result as a PagedList. */
export function PostList({ posts, ...props }) {
  const { members } = posts;
  return (
    <PagedList
      paged={posts}
      renderItem={(post) => (
        <PostCard
          post={post}
          author={members[post.authorId]}
          originalAuthor={members[post.original?.authorId]}
        />
      )}
      {...props}
    />
  );
}
