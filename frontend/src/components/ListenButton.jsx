import { useRef } from 'react';
import { useAction } from '../hooks/useAction.js';
import { useOnLeave } from '../hooks/useOnLeave.js';
import { useT } from '../i18n/language.js';
import { readAloud } from '../services/device/speech.js';
import { toastError } from '../stores/feedback.js';
import { takeSound } from '../stores/playback.js';
import { Button, IconButton } from './Button.jsx';

/** Reads `text` aloud. `language` is that of the text, if it is not the member's own. */
export function ListenButton({ text, language, label, iconOnly = false, color = 'green', ...props }) {
  const t = useT();
  const reading = useRef(null);
  const stop = () => reading.current?.abort();
  useOnLeave(stop);

  async function read() {
    const endTurn = takeSound(stop);
    reading.current = new AbortController();
    await readAloud(text, language ?? t.language, reading.current.signal).finally(() => {
      reading.current = null;
      endTurn();
    });
  }
  const { busy, run } = useAction(read, { onError: toastError });

  const action = busy
    ? { icon: 'stop-circle', label: t('media.stop'), onPress: stop }
    : { icon: 'volume-high', label: label ?? t('media.listen'), onPress: run };
  return iconOnly ? (
    <IconButton color={color} {...action} {...props} />
  ) : (
    <Button compact kind="secondary" {...action} {...props} />
  );
}
