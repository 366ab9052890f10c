// Every page is one step below the site's path, which each page names as its base.
export const HOME = './';

export function linkTo(page, query = {}) {
  const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value));
  return search.size > 0 ? `${page}?${search}` : page;
}

/** A public page takes its language and district from its address alone. */
export const publicLink = ({ language, district }, page, query) =>
  linkTo(page, { l: language, d: district?.id, ...query });

export const goTo = (page, query) => ({ redirect: linkTo(page, query) });
