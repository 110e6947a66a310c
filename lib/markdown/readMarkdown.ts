import { createExcerpt, joinLines } from '@/lib/import/cleanText';
import { enforceRowLimit, ImportRefusedError } from '@/lib/import/importLimits';
import { visitInBatches } from '@/lib/import/importProgress';
import type {
  FileContents,
  ImportContext,
  ImportOptions,
  TextSource,
} from '@/lib/import/importTypes';
import { ListBuilder } from '@/lib/import/listBuilder';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item, ItemState, Subitem } from '@/lib/model/item';
import type { ListTypeId } from '@/lib/model/list';

import { parseLine, removeMarkup, type ParsedLine } from './parseLine';

interface Entry {
  depth: number;
  text: string;
  state?: ItemState;
  contentLines: string[];
  sectionId?: string;
}

const LINK_PATTERN = /\[([^[\]]+)\]\((https?:[^\s)]+)\)/;
/** The YAML block with which Obsidian and static site generators start a note. */
const FRONT_MATTER_PATTERN = /^---\s+[\w-]+:[^]{0,4000}?[\r\n]---\s/;

/** Reads Markdown, and plain text with one item per line. */
export async function readMarkdown(
  source: TextSource,
  context: ImportContext,
  options: ImportOptions,
): Promise<FileContents> {
  const { t } = context.formatContext;
  enforceRowLimit(source.text, /^[^\s#]/m, t);
  const lines = await parseLines(source.text.replace(FRONT_MATTER_PATTERN, ''), context);
  const builder = new ListBuilder(context);
  const name = extractListName(lines) ?? source.defaultName;
  const { entries, skippedTexts } = collectEntries(lines, builder);
  if (entries.length === 0) throw new ImportRefusedError(t('fileImport.refusals.noItems'));

  const [skippedText] = skippedTexts;
  if (skippedText !== undefined) {
    const values = { count: skippedTexts.length, text: createExcerpt(skippedText) };
    builder.notices.add(t('fileImport.notices.linesSkipped', values));
  }

  const type = options.listType ?? inferListType(entries);
  const { hasLevels, subitemStyle } = listTypes[type];
  let subitems: Subitem[] | undefined;
  await visitInBatches(entries, context, 0.5, (entry) => {
    if (subitemStyle && subitems && entry.depth > 1) {
      const text = [entry.text, ...entry.contentLines].join(' ');
      subitems.push({ id: context.createId(), text, done: entry.state === 'completed' });
      return;
    }
    subitems = [];
    const level = hasLevels ? builder.clampLevel(entry.depth) : 1;
    builder.addItem(builder.createItem({ ...toItemValues(entry), level, subitems }));
  });
  return {
    lists: [builder.build(name, type, hasLevels ? { marker: 'bullet' } : {})],
    errors: [],
    notices: [...builder.notices],
    questions: [],
  };
}

function inferListType(entries: readonly Entry[]): ListTypeId {
  const nestedEntries = entries.filter(({ depth }) => depth > 1);
  if (nestedEntries.length === 0) return 'standard';
  // A subitem has only a line of text, so entries that nest further or have notes need an outline.
  const fitsSubitems = nestedEntries.every(
    ({ depth, state, contentLines }) => depth === 2 && state && contentLines.length === 0,
  );
  return fitsSubitems ? 'miniList' : 'outline';
}

async function parseLines(text: string, context: ImportContext): Promise<ParsedLine[]> {
  const lines: ParsedLine[] = [];
  const lineContext = {
    ...context,
    onProgress: (share: number) => context.onProgress?.(share / 2),
  };
  await visitInBatches(text.split(/\r\n?|\n/), lineContext, 0, (lineText) => {
    const line = parseLine(lineText);
    const previousLine = lines.at(-1);
    const isUnderlined = previousLine?.kind === 'text' && previousLine.indent === 0;
    if (line.kind === 'underline' && isUnderlined) {
      lines[lines.length - 1] = { kind: 'heading', depth: line.depth, text: previousLine.text };
    } else {
      lines.push(line);
    }
  });
  return lines;
}

/** Removes and returns the only top-level heading, if it comes before every item and section. */
function extractListName(lines: ParsedLine[]): string | undefined {
  const index = lines.findIndex(({ kind }) => kind === 'heading' || kind === 'listItem');
  const line = lines[index];
  const topHeadings = lines.filter((other) => other.kind === 'heading' && other.depth === 1);
  if (line?.kind !== 'heading' || topHeadings.length > 1 || line.depth > 1) return undefined;
  lines.splice(index, 1);
  return line.text;
}

function collectEntries(lines: readonly ParsedLine[], builder: ListBuilder) {
  // Unmarked lines are the items of a plain list, and prose in a document with a marked list.
  const countTopLevelLines = (kind: string) =>
    lines.filter((line) => line.kind === kind && 'indent' in line && line.indent === 0).length;
  const hasMarkers = lines.some(({ kind }) => kind === 'listItem');
  const isPlainList = !hasMarkers || countTopLevelLines('text') > countTopLevelLines('listItem');

  const lastLineIndex = lines.map(({ kind }) => kind !== 'blank').lastIndexOf(true);

  const entries: Entry[] = [];
  const skippedTexts: string[] = [];
  let indents: number[] = [];
  let sectionId: string | undefined;

  lines.forEach((line, index) => {
    if (line.kind === 'blank' || line.kind === 'underline') return;
    if (line.kind === 'heading') {
      sectionId = builder.ensureSection(removeMarkup(line.text), String(index));
      indents = [];
      return;
    }
    const text = removeMarkup(line.text);
    const isIndented = line.indent > (indents[0] ?? Infinity);
    if (line.kind === 'text' && !isIndented && /.:$/.test(text) && index < lastLineIndex) {
      sectionId = builder.ensureSection(text.slice(0, -1), String(index));
      indents = [];
    } else if (line.kind === 'listItem' || isPlainList) {
      indents = [...indents.filter((indent) => indent < line.indent), line.indent];
      const state = line.kind === 'listItem' ? line.state : undefined;
      entries.push({ depth: indents.length, text, state, contentLines: [], sectionId });
    } else if (isIndented) {
      entries.at(-1)?.contentLines.push(text);
    } else {
      skippedTexts.push(text);
    }
  });
  return { entries, skippedTexts };
}

function toItemValues({ text, state = 'normal', contentLines, sectionId }: Entry): Partial<Item> {
  const url = LINK_PATTERN.exec(text)?.[2];
  const title = text.replace(LINK_PATTERN, '$1');
  return { title: title || undefined, url, content: joinLines(contentLines), state, sectionId };
}
