import { useAction } from '../../hooks/useAction.js';
import { useLatest } from '../../hooks/useLatest.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { useSession } from '../../hooks/useSession.js';
import { dropFiles } from '../../services/forums/writing.js';
import { keepFile } from '../../services/session/uploads.js';

/** The one photo and one recording of the draft called `name`. `change(values)` stores them in it. */
export function useAttachments(name, values, change) {
  const session = useSession();
  const latest = useLatest({ values, change });

  function replace(part, file) {
    const before = latest.current.values[part];
    latest.current.change({ [part]: file });
    return dropFiles(session, { [part]: before });
  }

  const picker = usePhotoPicker({
    name,
    withThumbnail: true,
    onPicked: ([photo]) => replace('photo', photo),
  });
  const keepVoice = useAction(async (file) => replace('voice', await keepFile(session, file)));
  return {
    pickPhoto: picker.pick,
    addVoice: keepVoice.run,
    removePhoto: () => replace('photo', null),
    removeVoice: () => replace('voice', null),
    busy: picker.busy || keepVoice.busy,
    error: picker.error ?? keepVoice.error,
  };
}
