import { runSteps } from '@haatbaat/domain/imports/steps.js';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useId, useMemo, useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useToday } from '../../hooks/useNow.js';
import { useLeaveWarning } from '../hooks/useLeaveWarning.js';
import { useAsk } from '../hooks/useServer.js';
import { checkFile, NO_CHOICES } from './checkFile.js';

/** One file on its way from being read to being published. */
export function useImport({ kind, file, savedMatches }) {
  const ask = useAsk();
  const today = useToday();
  const [choices, setChoices] = useState(NO_CHOICES);
  const [progress, setProgress] = useState(0);
  const [published, setPublished] = useState(null);

  // A tick shows at once, and the file is read again behind it.
  const readWith = useDeferredValue(choices);
  const checked = useMemo(
    () => checkFile({ kind, file, choices: readWith, savedMatches, today }),
    [kind, file, readWith, savedMatches, today],
  );

  const preview = useQuery({
    queryKey: ['preview', useId(), readWith, savedMatches],
    queryFn: ({ signal }) =>
      runSteps(kind.steps(checked.ready), (rows) => {
        signal.throwIfAborted();
        return ask(kind.previewRoute, { rows });
      }),
    staleTime: Infinity,
    gcTime: 0,
  });

  const publishing = useAction(
    async () => {
      setProgress(0);
      if (choices.matched.length > 0) await ask('matchDistricts', { matches: choices.matched });
      const publishStep = (rows) => ask(kind.publishRoute, { rows, source: file.name });
      const onProgress = ({ done, total }) => setProgress(done / total);
      setPublished(
        await runSteps(kind.steps(checked.ready), publishStep, { onProgress, atOnce: kind.atOnce }),
      );
    },
    { onError: () => preview.refetch() },
  );
  useLeaveWarning(publishing.busy);

  return {
    checked,
    choices,
    choose: (changes) => setChoices({ ...choices, ...changes }),
    preview,
    canPublish: readWith === choices && checked.ready.length > 0,
    publishing,
    progress,
    published,
  };
}
