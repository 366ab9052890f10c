import { useEffect, useState } from 'react';
import { useSession } from './useSession.js';

/** Where a kept file can be shown or played from, once that is known. */
export function useKeptUri(file) {
  const { files } = useSession();
  const name = file?.keptAs;
  const [found, setFound] = useState({});
  useEffect(() => {
    if (name)
      files.uriOf(name).then(
        (uri) => setFound({ name, uri }),
        () => setFound({}),
      );
  }, [files, name]);
  return found.name === name ? found.uri : undefined;
}
