import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useCommitListener } from '@/hooks/useCommitListener';
import type { TrashSummary } from '@/lib/model/trashEntry';

/** The entries of Recently deleted, newest first. `summaries` is undefined while they load. */
export function useTrashSummaries() {
  const { repository } = useServices();
  const [result, setResult] = useState<{ summaries?: TrashSummary[]; hasFailed?: boolean }>({});
  const [loadCount, setLoadCount] = useState(0);
  const reload = () => setLoadCount((count) => count + 1);

  useEffect(() => {
    repository.loadTrashSummaries().then(
      (summaries) => setResult({ summaries }),
      (error: unknown) => {
        console.warn('Loading the trash summaries failed', error);
        setResult({ hasFailed: true });
      },
    );
  }, [repository, loadCount]);

  useCommitListener(({ trashEntries }) => {
    if (trashEntries?.length) reload();
  });

  return { ...result, reload };
}
