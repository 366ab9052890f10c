import { currentTranslator } from '../../i18n/language.js';
import { toast } from '../../stores/feedback.js';

const openShareSheet = (content) =>
  navigator.share(content).catch((error) => error.name === 'AbortError' || Promise.reject(error));

/** A browser with no share sheet copies the text. */
export async function shareText(text) {
  if (navigator.canShare?.({ text })) return openShareSheet({ text });
  await navigator.clipboard.writeText(text);
  return toast(currentTranslator()('media.copied'));
}

/** A browser with no share sheet downloads the file. */
export async function shareFile({ uri, name, mimeType }) {
  const files = [new File([await (await fetch(uri)).blob()], name, { type: mimeType })];
  if (navigator.canShare?.({ files })) return openShareSheet({ files });
  return Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
