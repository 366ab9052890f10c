import { loadable } from '@haatbaat/domain/memberFiles.js';
import { usePhone } from './usePhone.js';

/** Every file address that a member wrote passes through this before it is drawn or played. */
export function useLoadable() {
  const { settings } = usePhone();
  return (url) => loadable(settings, url);
}
