import { joinLines } from '@/lib/import/cleanText';
import { enforceRowLimit, ImportRefusedError } from '@/lib/import/importLimits';
import { visitInBatches } from '@/lib/import/importProgress';
import type { FileContents, ImportContext, TextSource } from '@/lib/import/importTypes';
import { ListBuilder } from '@/lib/import/listBuilder';
import {
  getAttribute,
  getAttributeNames,
  getChildren,
  getChildText,
  parseXml,
  XML_PROGRESS_FRACTION,
  type XmlElement,
} from '@/lib/import/parseXml';
import type { Item, ItemState } from '@/lib/model/item';

import { SECTION_OUTLINE_TYPE } from './sectionOutline';

/** The attributes that need no labelled line in the item's content. */
const MAPPED_ATTRIBUTES = new Set(['type', '_note', '_complete', 'complete', '_status']);

interface OutlineRow {
  outline: XmlElement;
  depth: number;
  sectionId?: string;
}

export async function readOpml(source: TextSource, context: ImportContext): Promise<FileContents> {
  const { t } = context.formatContext;
  enforceRowLimit(source.text, /<outline\b/, t);
  const opml = await parseXml(source.text, { rootName: 'opml' }, context);
  const outlines = getChildren(getChildren(opml, 'body')[0], 'outline');
  if (outlines.length === 0) throw new ImportRefusedError(t('fileImport.refusals.noItems'));

  const builder = new ListBuilder(context);
  const rows: OutlineRow[] = [];
  function collectRows(outline: XmlElement, depth: number, sectionId?: string) {
    if (depth > 0) rows.push({ outline, depth, sectionId });
    for (const child of getChildren(outline, 'outline')) collectRows(child, depth + 1, sectionId);
  }
  outlines.forEach((outline, index) => {
    const title = getAttribute(outline, 'text');
    if (title && getAttribute(outline, 'type') === SECTION_OUTLINE_TYPE) {
      collectRows(outline, 0, builder.ensureSection(title, String(index)));
    } else {
      collectRows(outline, 1);
    }
  });

  await visitInBatches(rows, context, XML_PROGRESS_FRACTION, ({ outline, depth, sectionId }) => {
    const level = builder.clampLevel(depth);
    builder.addItem(builder.createItem({ ...readOutline(outline), level, sectionId }));
  });

  const name = getChildText(getChildren(opml, 'head')[0], 'title') ?? source.defaultName;
  const lists = [builder.build(name, 'outline', { marker: 'bullet' })];
  return { lists, errors: [], notices: [...builder.notices], questions: [] };
}

function readOutline(outline: XmlElement): Partial<Item> {
  const title = getAttribute(outline, 'text') ?? getAttribute(outline, 'title');
  const url = getAttribute(outline, 'url') ?? getAttribute(outline, 'htmlUrl');
  const labelledLines = getAttributeNames(outline)
    .filter((name) => !MAPPED_ATTRIBUTES.has(name))
    .map((name) => {
      const text = getAttribute(outline, name);
      return text && text !== title && text !== url ? `${name}: ${text}` : undefined;
    });
  const content = joinLines([getAttribute(outline, '_note'), ...labelledLines]);
  return { title, content, url, state: readState(outline) };
}

/** Workflowy writes `_complete`, Dynalist `complete`, and OmniOutliner `_status`. */
function readState(outline: XmlElement): ItemState {
  const status = getAttribute(outline, '_status');
  const complete = getAttribute(outline, '_complete') ?? getAttribute(outline, 'complete');
  if (complete === 'true' || status === 'checked') return 'completed';
  return status === 'inactive' ? 'inactive' : 'normal';
}
