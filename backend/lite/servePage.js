import { AppError, isPassing } from '@haatbaat/domain/errors.js';
import { newSecret } from '../services/lite/sessions.js';
import { menu } from './blocks.js';
import { checkFormToken, formTokenOf } from './cookie.js';
import { describeFailure } from './failures.js';
import { goTo, HOME, linkTo } from './links.js';
import { PAGES } from './pages/index.js';
import { identifyVisitor, openVisit, textsIn } from './visit.js';

const PUBLIC_CACHE = 'public, max-age=300';

async function loadMember(visit) {
  await identifyVisitor(visit);
  if (!visit.uid) return;
  try {
    Object.assign(visit, await visit.call('profile.mine'));
  } catch (error) {
    // The account is closed, and its session is about to be erased.
    if (error.code !== 'access/signed-out') throw error;
    visit.uid = null;
  }
}

/** Where a visitor must go before they can have this page, if anywhere. */
function detourFor({ language, district, uid, profile }, name, { access, isFirstStep }) {
  if (!isFirstStep && !(language && district)) return goTo(HOME);
  if (['signedIn', 'member'].includes(access) && !uid) return goTo('sign-in', { next: name });
  return access === 'member' && !profile ? goTo('profile', { next: name }) : null;
}

/** A refused form is shown again with what was typed, unless it was another site that typed it. */
async function submit(visit, page, { token, ...typed }) {
  try {
    checkFormToken(visit.cookie, token);
    visit.typed = typed;
    return await page.submit(visit);
  } catch (error) {
    return { ...(await page.show(visit)), failure: describeFailure(visit, error) };
  }
}

async function answer(visit, name, posted) {
  const page = PAGES.get(name);
  if (!page || (posted && !page.submit)) throw new AppError('item/gone');
  await loadMember(visit);
  const detour = detourFor(visit, name, page);
  if (detour) return detour;
  if (page.submit && !visit.cookie.secret) visit.keep({ secret: newSecret() });
  return posted ? submit(visit, page, posted) : page.show(visit);
}

function failedPage(visit, name, error) {
  const { t, query } = visit;
  const failure = describeFailure(visit, error);
  const retry = menu([{ label: t('common.retry'), href: linkTo(name, query) }]);
  return { title: t('common.notLoaded'), failure, blocks: [isPassing(failure) && retry] };
}

export async function servePage(site, request, response) {
  const name = request.params.page?.join('/') ?? HOME;
  const isPublic = PAGES.get(name)?.access === 'public';
  const visit = await openVisit(site, request, response, { isPublic });
  const { t, cookie } = visit;
  const posted = request.method === 'POST' && textsIn(request.is('urlencoded') ? request.body : {});
  const { redirect, ...page } = await answer(visit, name, posted).catch((error) =>
    failedPage(visit, name, error),
  );
  if (redirect)
    return response
      .status(303)
      .location(`${site.path}/${redirect.replace(HOME, '')}`)
      .end();

  if (page.failure) response.status(page.failure.status);
  else if (isPublic) response.set('Cache-Control', PUBLIC_CACHE);
  return response.send(
    site.render({ ...page, t, typed: visit.typed, token: formTokenOf(cookie), isHome: name === HOME }),
  );
}
