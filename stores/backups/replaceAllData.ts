import { createProgressCounter, scaleProgress, type ReportProgress } from '@/lib/async/progress';
import type { BackupRows } from '@/lib/backups/backupRows';
import { createRowReplacer, replaceRows } from '@/lib/backups/rowReplacer';
import { insertRow, updateRow, type ChangeSet } from '@/lib/changes/changeSet';

import type { AppStore } from '../appStore';
import { commitChangeSet } from '../commitChangeSet';
import { createExportSource } from '../exportSource';

/** One ordinary commit, so that reminders, the watch and open screens follow as for any change. */
export function replaceAllData(store: AppStore, rows: BackupRows, reportProgress: ReportProgress) {
  return store.enqueue(async () => {
    const { bundles, lists, sections, media, settings } = store.getState();
    const items = await replaceItems(store, rows, scaleProgress(reportProgress, 0, 0.3));
    const trashEntries = replaceRows(await loadTrashEntries(store), rows.trashEntries);
    const changeSet: ChangeSet = {
      settings: [updateRow(settings, rows.settings)],
      bundles: replaceRows(bundles.values(), rows.bundles),
      lists: replaceRows(lists.values(), rows.lists),
      sections: replaceRows(sections.values(), rows.sections),
      // No media row is deleted, because the other backups on this device refer to their files.
      media: rows.media.filter(({ id }) => !media.has(id)).map(insertRow),
      items,
      trashEntries,
    };
    await commitChangeSet(store, changeSet, scaleProgress(reportProgress, 0.3, 1));
  });
}

async function replaceItems(store: AppStore, rows: BackupRows, reportProgress: ReportProgress) {
  const lists = [...store.getState().lists.values()];
  const source = await createExportSource(store, { bundles: [], lists, media: [] });
  const countItems = createProgressCounter(reportProgress, source.itemCount);
  const replacer = createRowReplacer(rows.items);
  for (const { id } of lists) {
    await source.readItemPages(id, (page) => {
      replacer.addCurrentRows(page);
      return countItems(page.length);
    });
  }
  return replacer.getChanges();
}

async function loadTrashEntries({ services: { repository } }: AppStore) {
  const summaries = await repository.loadTrashSummaries();
  const entries = await Promise.all(summaries.map(({ id }) => repository.loadTrashEntry(id)));
  return entries.filter((entry) => entry !== undefined);
}
