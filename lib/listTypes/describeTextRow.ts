import type { Item } from '@/lib/model/item';

import type { RowDescription, RowOptions } from './rowDescription';

/** The row of an item's title and content, in the list's cell layout. */
export function describeTextRow({ title, content }: Item, { list }: RowOptions): RowDescription {
  if (!title || list.cellLayout === 'contentOnly') return { title: content || title };
  return { detail: content, detailLineCount: 2 };
}
