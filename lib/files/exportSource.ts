import type { Bundle } from '@/lib/model/bundle';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Media } from '@/lib/model/media';
import type { Section } from '@/lib/model/section';

import type { ByteSource } from './bytes';

export interface ExportedAttachment {
  media: Media;
  source: ByteSource;
}

/** The rows to write to an app file or an archive. Items and attachments are read on demand. */
export interface ExportSource {
  /** The currency of those lists that have none of their own. */
  currency: string;
  bundles: readonly Bundle[];
  lists: readonly { list: List; sections: readonly Section[] }[];
  /** Used for progress and for the choice of format only. */
  itemCount: number;
  attachments: readonly ExportedAttachment[];
  /** Passes the list's items in manual order, in pages that are never empty. */
  readItemPages(listId: string, onPage: (items: readonly Item[]) => Promise<void>): Promise<void>;
}
