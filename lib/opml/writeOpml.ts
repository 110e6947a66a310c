import { escapeMarkup } from '@/lib/export/escapeMarkup';
import { getDetailLines, getSectionGroups } from '@/lib/export/listLayout';
import type { ListContents } from '@/lib/files/listContents';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { joinLines } from '@/lib/import/cleanText';
import type { Item } from '@/lib/model/item';

import { SECTION_OUTLINE_TYPE } from './sectionOutline';

type Attributes = Record<string, string | undefined>;

function writeAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .flatMap(([name, text]) =>
      // An XML parser turns a literal line break in an attribute into a space.
      text === undefined ? [] : ` ${name}="${escapeMarkup(text).replace(/\r?\n/g, '&#10;')}"`,
    )
    .join('');
}

export function writeOpml(contents: ListContents, context: FormatContext): string {
  function getAttributes(item: Item): Attributes {
    const detailLines = getDetailLines({ ...item, url: undefined }, contents.list, context);
    return {
      text: item.title ?? '',
      _note: joinLines([item.content, ...detailLines]),
      url: item.url,
      _complete: item.state === 'completed' ? 'true' : undefined,
      _status: item.state === 'inactive' ? 'inactive' : undefined,
    };
  }

  const outlines = getSectionGroups(contents).flatMap(({ section, items }) => {
    const rows = items.map((item) => ({
      depth: item.level + (section ? 1 : 0),
      attributes: getAttributes(item),
    }));
    if (!section) return rows;
    return [{ depth: 1, attributes: { text: section.title, type: SECTION_OUTLINE_TYPE } }, ...rows];
  });

  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<opml version="2.0">',
    `  <head><title>${escapeMarkup(contents.list.name)}</title></head>`,
    '  <body>',
  ];
  const openDepths: number[] = [];
  const getIndent = () => '  '.repeat(openDepths.length + 2);
  outlines.forEach(({ depth, attributes }, index) => {
    const nextDepth = outlines[index + 1]?.depth ?? 0;
    const hasChildren = nextDepth > depth;
    lines.push(`${getIndent()}<outline${writeAttributes(attributes)}${hasChildren ? '' : '/'}>`);
    if (hasChildren) openDepths.push(depth);
    while ((openDepths.at(-1) ?? -1) >= nextDepth) {
      openDepths.pop();
      lines.push(`${getIndent()}</outline>`);
    }
  });
  return `${lines.join('\n')}\n  </body>\n</opml>\n`;
}
