import type { ReportProgress } from '@/lib/async/progress';
import type { ListContents } from '@/lib/files/listContents';
import { appendToList } from '@/lib/import/appendToList';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';

export function appendImportedItems(
  store: AppStore,
  listId: string,
  contents: ListContents,
  reportProgress?: ReportProgress,
) {
  return runOperation(store, {
    listIds: [listId],
    computeChanges: (context) => appendToList(context, listId, contents),
    reportProgress,
    undoMessage: t('importReview.appended', { count: contents.items.length }),
  });
}
