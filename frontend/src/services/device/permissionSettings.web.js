import { currentTranslator } from '../../i18n/language.js';
import { toast } from '../../stores/feedback.js';

/** A page cannot open the browser's settings, so it says where they are. */
export const openPermissionSettings = () =>
  toast(currentTranslator()('common.browserSettings'), { tone: 'info' });
