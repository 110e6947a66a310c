import { indexById } from '@/lib/collections/indexById';
import { themes } from '@/lib/design/theme';
import type { ListContents } from '@/lib/files/listContents';
import { withListCurrency } from '@/lib/i18n/createFormatContext';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { joinTexts } from '@/lib/i18n/joinTexts';
import { listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY, type Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { sortByOrder } from '@/lib/ordering/order';
import { getGroupTitle } from '@/lib/rows/automaticGroups';
import { groupItems } from '@/lib/rows/groupItems';
import type { EntryRow } from '@/lib/rows/row';
import { createItemSorter } from '@/lib/rows/sortItems';
import { sumItemTotals } from '@/lib/totals/sumItemTotals';

import { escapeMarkup } from './escapeMarkup';
import { getDetailLines, withAbsoluteDates } from './listLayout';

/** The system lays the pages out in a web view, which runs out of memory on far longer lists. */
export const MAX_PRINTED_ITEM_COUNT = 5000;

const { colors } = themes.light;
const BULLETS = { bullet: '•', dash: '–', plain: '' };

const STYLE_SHEET = `
  @page { margin: 16mm; }
  html { background: ${colors.card}; }
  body { margin: 0; color: ${colors.text}; font: 11pt/1.35 -apple-system, Roboto, sans-serif; }
  h1 { margin: 0; font-size: 22pt; }
  h2 { margin: 16pt 0 2pt; color: ${colors.link}; font-size: 10pt; letter-spacing: 0.06em;
    text-transform: uppercase; break-after: avoid; }
  header { padding-bottom: 8pt; border-bottom: 2pt solid ${colors.text}; }
  p { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
  .item { padding: 6pt 0; border-bottom: 0.5pt solid ${colors.hairline}; break-inside: avoid; }
  .row { display: flex; gap: 8pt; }
  .level-2 { margin-left: 18pt; }
  .level-3 { margin-left: 36pt; }
  .title { font-weight: 600; }
  .details, .inactive, header p { color: ${colors.secondaryText}; }
  .details { font-size: 9.5pt; }
  .completed .title { text-decoration: line-through; }
  .box { flex: none; width: 10pt; height: 10pt; margin-top: 2pt; border: 1pt solid; border-radius: 3pt;
    font-size: 9pt; line-height: 10pt; text-align: center; }
`;

function writeParagraph(className: string, text: string | undefined): string {
  return text ? `<p class="${className}">${escapeMarkup(text)}</p>` : '';
}

function writeCheckBox(isChecked: boolean): string {
  return `<span class="box">${isChecked ? '✓' : ''}</span>`;
}

function writeMarker({ marker }: List, item: Item, entry: EntryRow): string {
  if (marker === 'checkbox') return writeCheckBox(item.state === 'completed');
  const text = marker === 'number' ? entry.outlineNumber || `${entry.ordinal}.` : BULLETS[marker];
  return text && `<span>${text}</span>`;
}

function writeItem(list: List, item: Item, entry: EntryRow, context: FormatContext): string {
  const { subitemStyle, keepsCompletedItems } = listTypes[list.type];
  const subitems = (subitemStyle ? item.subitems : []).map(
    ({ text, done }) => `<div class="row">${writeCheckBox(done)}${writeParagraph('', text)}</div>`,
  );
  const isUnderCategory = entry.isGrouped && list.sortMode === 'category';
  const detailedItem = isUnderCategory ? { ...item, category: NO_CATEGORY } : item;
  // A cleared transaction or a packed item is not struck through.
  const stateClass = keepsCompletedItems && item.state === 'completed' ? 'normal' : item.state;
  return [
    `<div class="item row level-${entry.level} ${stateClass}">`,
    writeMarker(list, item, entry),
    '<div>',
    writeParagraph('title', item.title),
    writeParagraph('', item.content),
    writeParagraph('details', getDetailLines(detailedItem, list, context).join(' · ')),
    ...subitems,
    '</div></div>',
  ].join('');
}

/** Returns an HTML page of the list in its sort order, with every group expanded. */
export function writePrintDocument(contents: ListContents, settingsContext: FormatContext): string {
  const { list, items } = contents;
  const context = withAbsoluteDates(withListCurrency(settingsContext, list.currency));
  const itemsById = indexById(items);
  const manualItems = sortByOrder(items);
  const sortedItems = createItemSorter(list, context.languageTag)(manualItems);
  const sections = sortByOrder(contents.sections);

  const groups = groupItems({ list, sections, manualItems, sortedItems }).flatMap(
    ({ heading, entries }) => [
      heading ? `<h2>${escapeMarkup(getGroupTitle(heading, context))}</h2>` : '',
      ...entries.map((entry) => {
        const item = itemsById.get(entry.id);
        return item ? writeItem(list, item, entry, context) : '';
      }),
    ],
  );
  const summary = listTypes[list.type].summarize(sumItemTotals(items, list), list, context);
  const summaryText = joinTexts(summary.text, summary.amountText);
  const name = escapeMarkup(list.name);
  return [
    `<!DOCTYPE html><html lang="${context.languageTag}"><head><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${name}</title><style>${STYLE_SHEET}</style></head><body>`,
    `<header><h1>${name}</h1>${writeParagraph('', summaryText)}</header>`,
    groups.join('\n'),
    '</body></html>',
  ].join('\n');
}
