// Steps on the feed's screens. Each takes a `newMember`.
import { button, field } from './app.js';

export const cardWith = ({ page }, text) => page.getByRole('article').filter({ hasText: text });

export const goBack = ({ page, t }) => button(page, t('common.back')).click();

/** A camera-sized photo, drawn in the page. */
export async function drawPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1600 });
    const pen = canvas.getContext('2d');
    for (const [band, colour] of ['skyblue', 'yellowgreen', 'seagreen', 'sienna'].entries()) {
      pen.fillStyle = colour;
      pen.fillRect(0, band * 400, 2400, 400);
    }
    return canvas.toDataURL('image/jpeg');
  });
  return { name: 'field.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** `kind` is `photo` or `video`. */
export async function attach({ page, t }, kind, files) {
  await button(page, t(`feed.${kind}`)).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, t('common.gallery')).click();
  await (await chooser).setFiles(files);
}

export async function startPost({ page, t }, text) {
  await button(page, t('feed.write')).first().click();
  await field(page, t('feed.text')).fill(text);
}

/** Opens the post that holds `postText`, and comments on it. */
export async function commentOn(member, postText, text) {
  const { page, t } = member;
  await cardWith(member, postText)
    .getByRole('button', { name: t('feed.comment') })
    .click();
  await field(page, t('feed.writeComment')).fill(text);
  await button(page, t('common.send')).click();
}
