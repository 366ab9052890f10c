import { isPermissionRefusal } from '@haatbaat/domain/errors.js';
import { currentTranslator } from '../../i18n/language.js';
import { confirm, toastError } from '../../stores/feedback.js';
import { openPermissionSettings } from './permissionSettings';

/** For a button with no room for a notice: a refused permission gets a sheet that leads to Settings. */
export async function explainError(error) {
  if (!isPermissionRefusal(error)) return toastError(error);
  const t = currentTranslator();
  const wanted = await confirm({
    title: t('media.permissionNeeded'),
    message: t.error(error),
    label: t('common.openSettings'),
    icon: 'settings-outline',
  });
  return wanted && openPermissionSettings();
}
