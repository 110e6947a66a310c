import { escapeMarkup } from '@/lib/export/escapeMarkup';
import { getDetailLines, getSectionGroups } from '@/lib/export/listLayout';
import type { ListContents } from '@/lib/files/listContents';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { joinLines } from '@/lib/import/cleanText';
import { NO_CATEGORY, type Item } from '@/lib/model/item';
import { formatPlainNumber } from '@/lib/numbers/formatNumber';

function writeElement(name: string, text: string | undefined): string | undefined {
  return text && `    <${name}>${escapeMarkup(text)}</${name}>`;
}

/** Writes GPX 1.1. It has no waypoint without a coordinate, so such items are left out. */
export function writeGpx(contents: ListContents, context: FormatContext): string {
  function writeWaypoint(item: Item): string | undefined {
    const { coordinate, url, category } = item;
    if (!coordinate) return undefined;
    const remainingValues = {
      ...item,
      coordinate: undefined,
      url: undefined,
      category: NO_CATEGORY,
    };
    const detailLines = getDetailLines(remainingValues, contents.list, context);
    // The schema fixes the order of these elements.
    return joinLines([
      `  <wpt lat="${formatPlainNumber(coordinate.latitude)}" lon="${formatPlainNumber(coordinate.longitude)}">`,
      writeElement('name', item.title),
      writeElement('cmt', joinLines(detailLines)),
      writeElement('desc', item.content),
      url && `    <link href="${escapeMarkup(url)}"/>`,
      writeElement('type', category === NO_CATEGORY ? undefined : category),
      '  </wpt>',
    ]);
  }

  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Puffling" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata><name>${escapeMarkup(contents.list.name)}</name></metadata>`,
    ...getSectionGroups(contents).flatMap(({ items }) =>
      items.flatMap((item) => writeWaypoint(item) ?? []),
    ),
    '</gpx>',
  ];
  return `${lines.join('\n')}\n`;
}
