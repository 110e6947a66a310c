import { assertUniqueIds } from '@/lib/appFile/repairListContents';
import type { OpenedArchive } from '@/lib/archive/openArchive';
import { scaleProgress, type ReportProgress } from '@/lib/async/progress';

export type OpenedBackup = OpenedArchive & Required<Pick<OpenedArchive, 'backup'>>;

export type BackupRows = Awaited<ReturnType<typeof readBackupRows>>;

/** Reads and validates every row. Rejects with `FileRefusedError` if any is damaged. */
export async function readBackupRows(archive: OpenedBackup, reportProgress: ReportProgress) {
  const { summary, backup } = archive;
  const contents = await archive.readLists(scaleProgress(reportProgress, 0, 0.9));
  const media = [...summary.media, ...backup.linkedMedia];
  assertUniqueIds({ media });
  return {
    settings: backup.settings,
    bundles: summary.bundles,
    lists: contents.map(({ list }) => list),
    sections: [...backup.listsTabSections, ...contents.flatMap(({ sections }) => sections)],
    items: contents.flatMap(({ items }) => items),
    media,
    trashEntries: await archive.readTrashEntries(scaleProgress(reportProgress, 0.9, 1)),
  };
}
