import { cleanText } from '@/lib/import/cleanText';
import type { ItemState } from '@/lib/model/item';

export type ParsedLine =
  | { kind: 'blank' }
  /** A line of "=" (depth 1) or "-" (depth 2), which makes the text above it a heading. */
  | { kind: 'underline'; depth: number }
  | { kind: 'heading'; depth: number; text: string }
  /** `state` is present if the line has a check box. */
  | { kind: 'listItem'; indent: number; text: string; state?: ItemState }
  | { kind: 'text'; indent: number; text: string };

const TAB_WIDTH = 4;
/** A line that is all bold heads a section, and never names the list. */
const BOLD_HEADING_DEPTH = 2;
/** "~~struck~~" keeps its marks, because without them it would read as valid. */
const BOLD_PATTERN = /\*\*(?=\S)(.{1,500}?)\*\*/g;
const ESCAPED_BOLD_MARK = String.raw`\*\*`;
const BULLET_PATTERN = /^(?:[-*+•◦▪–]|\d{1,6}[.)])(?:\s+|$|(?=\[[ xX]?\]))/;
const CHECK_BOX_PATTERN = /^(?:\[([ xX-]?)\](?!\()|([☐☑☒✓✔])\uFE0F?)\s*/;

function getCheckBoxState(mark: string): ItemState {
  if (mark === '-') return 'inactive';
  return /[xX☑☒✓✔]/.test(mark) ? 'completed' : 'normal';
}

export function parseLine(line: string): ParsedLine {
  const text = cleanText(line);
  if (text === '' || /^(```|\*{3,}$|_{3,}$)/.test(text)) return { kind: 'blank' };
  if (/^(={3,}|-{3,})$/.test(text)) return { kind: 'underline', depth: text[0] === '=' ? 1 : 2 };

  const [, hashes, headingText] = /^(#{1,6})\s+(\S.*)$/.exec(text) ?? [];
  if (hashes && headingText)
    return { kind: 'heading', depth: hashes.length, text: headingText.replace(/ #+$/, '') };
  const [, boldText] = /^\*\*(?=\S)([^*]+?):?\*\*:?$/.exec(line.trimEnd()) ?? [];
  if (boldText) return { kind: 'heading', depth: BOLD_HEADING_DEPTH, text: cleanText(boldText) };

  const indentText = line.slice(0, line.length - line.trimStart().length);
  const indent = indentText.replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
  const itemText = text.replace(BULLET_PATTERN, '');
  const checkBox = CHECK_BOX_PATTERN.exec(itemText);
  if (checkBox) {
    const state = getCheckBoxState(checkBox[1] ?? checkBox[2] ?? '');
    return { kind: 'listItem', indent, state, text: itemText.slice(checkBox[0].length) };
  }
  return { kind: itemText === text ? 'text' : 'listItem', indent, text: itemText };
}

export function isListLine(line: string): boolean {
  return parseLine(line).kind === 'listItem';
}

/** Adds backslashes where `parseLine` or `removeMarkup` would take `text` for syntax. */
export function escapeLine(text: string): string {
  const escapedText = text.replace(BOLD_PATTERN, `${ESCAPED_BOLD_MARK}$1${ESCAPED_BOLD_MARK}`);
  const isSyntax = text !== '' && (text.startsWith('\\') || parseLine(escapedText).kind !== 'text');
  // In "1. Step" the backslash goes before the point, as Markdown requires.
  return isSyntax ? escapedText.replace(/^\d*/, '$&\\') : escapedText;
}

/** Removes bold marks and the backslashes of `escapeLine`. */
export function removeMarkup(text: string): string {
  return text
    .replace(BOLD_PATTERN, '$1')
    .replaceAll(ESCAPED_BOLD_MARK, '**')
    .replace(/^(\d*)\\(?=[^\p{L}\p{N}])/u, '$1');
}
