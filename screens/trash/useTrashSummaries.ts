import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useCommitListener } from '@/hooks/useCommitListener';
import { useLoadedValue } from '@/hooks/useLoadedValue';

/** The entries of Recently deleted, newest first. `summaries` is undefined while they load. */
export function useTrashSummaries() {
  const { repository } = useServices();
  const loadSummaries = useCallback(() => repository.loadTrashSummaries(), [repository]);
  const {
    value: summaries,
    hasFailed,
    reload,
  } = useLoadedValue(loadSummaries, 'Loading the trash summaries failed');

  useCommitListener(({ trashEntries }) => {
    if (trashEntries?.length) reload();
  });

  return { summaries, hasFailed, reload };
}
