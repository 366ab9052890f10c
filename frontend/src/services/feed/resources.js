// The language only names groups, so it is in no key: a change of language keeps the offline copy.
export const feedPage = (language) => ({ key: 'feed', route: 'feed.page', input: { language } });

export const groupPosts = (groupId, language) => ({
  key: `feed/group/${groupId}`,
  route: 'feed.ofGroup',
  input: { groupId, language },
});

export const memberPosts = (authorId, language) => ({
  key: `feed/member/${authorId}`,
  route: 'feed.ofMember',
  input: { authorId, language },
});

export const postPage = (postId, language) => ({
  key: `feed/post/${postId}`,
  route: 'feed.post',
  input: { postId, language },
});

/** A post is never edited, so this does not grow stale. */
export const restOfPost = (postId) => ({
  key: `feed/rest/${postId}`,
  route: 'feed.rest',
  input: { postId },
  freshFor: Infinity,
});
