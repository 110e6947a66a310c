import type { ReportProgress } from '@/lib/async/progress';
import type { Bundle } from '@/lib/model/bundle';
import type { List } from '@/lib/model/list';
import type { Media } from '@/lib/model/media';

import type { ListContents } from './listContents';

/** What a preview shows of an app file or an archive. */
export interface FileSummary {
  isBackup: boolean;
  /** The currency of those lists that have none of their own. */
  currency?: string;
  bundles: readonly Bundle[];
  lists: readonly { list: List; itemCount: number }[];
  media: readonly Media[];
  /** Attachments that a version 1 file refers to. That version holds no attachment bytes. */
  missingAttachmentCount: number;
}

/** An app file or an archive. Its methods reject with `FileRefusedError` if it is damaged. */
export interface OpenedFile {
  summary: FileSummary;
  /** The validated rows, with the ids that they have in the file. */
  readLists(reportProgress: ReportProgress): Promise<ListContents[]>;
  readAttachment(mediaId: string, onChunk: (chunk: Uint8Array) => Promise<void>): Promise<void>;
}
