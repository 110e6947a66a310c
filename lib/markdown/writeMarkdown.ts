import { getDetailLines, getSectionGroups } from '@/lib/export/listLayout';
import type { ListContents } from '@/lib/files/listContents';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item, ItemState } from '@/lib/model/item';

import { escapeLine } from './parseLine';

interface TextStyle {
  formatHeading(text: string, depth: number): string;
  bullet: string;
  checkBoxPrefix: string;
  /** Markdown joins adjacent lines unless they end in two spaces. */
  lineBreak: string;
}

const CHECK_BOXES: Record<ItemState, string> = { normal: '[ ]', completed: '[x]', inactive: '[-]' };
const MIN_UNDERLINE_LENGTH = 3;
const INDENT = '  ';

const MARKDOWN_STYLE: TextStyle = {
  formatHeading: (text, depth) => `${'#'.repeat(depth)} ${text}`,
  bullet: '-',
  checkBoxPrefix: '- ',
  lineBreak: '  \n',
};

const PLAIN_TEXT_STYLE: TextStyle = {
  formatHeading: (text, depth) =>
    `${text}\n${(depth === 1 ? '=' : '-').repeat(Math.max(text.length, MIN_UNDERLINE_LENGTH))}`,
  bullet: '•',
  checkBoxPrefix: '',
  lineBreak: '\n',
};

function writeText(contents: ListContents, context: FormatContext, style: TextStyle): string {
  const { list } = contents;
  const { hasLevels, subitemStyle } = listTypes[list.type];
  const formatCheckBox = (state: ItemState) => style.checkBoxPrefix + CHECK_BOXES[state];

  function writeItem(item: Item): string[] {
    const indent = INDENT.repeat(hasLevels ? item.level - 1 : 0);
    const hasCheckBox = list.marker === 'checkbox' || item.state !== 'normal';
    const marker = hasCheckBox ? formatCheckBox(item.state) : style.bullet;
    const textLines = [item.title, item.content, ...getDetailLines(item, list, context)]
      .flatMap((text) => text?.split(/[\r\n]+/) ?? [])
      .map((line) => escapeLine(line.trim()))
      .filter(Boolean);
    const subitemLines = (subitemStyle ? item.subitems : []).map(
      ({ text, done }) =>
        `${indent}${INDENT}${formatCheckBox(done ? 'completed' : 'normal')} ${escapeLine(text.replace(/\s+/g, ' '))}`,
    );
    return [
      `${indent}${marker} ${textLines.join(style.lineBreak + indent + INDENT)}`,
      ...subitemLines,
    ];
  }

  const blocks = getSectionGroups(contents).flatMap(({ section, items }) => [
    section && style.formatHeading(section.title, 2),
    items.flatMap(writeItem).join('\n'),
  ]);
  return `${[style.formatHeading(list.name, 1), ...blocks].filter(Boolean).join('\n\n')}\n`;
}

export function writeMarkdown(contents: ListContents, context: FormatContext): string {
  return writeText(contents, context, MARKDOWN_STYLE);
}

export function writePlainText(contents: ListContents, context: FormatContext): string {
  return writeText(contents, context, PLAIN_TEXT_STYLE);
}
