import { truncateText } from '@/lib/lists/names';

const MAX_EXCERPT_LENGTH = 60;
const TERMINAL_STYLE_PATTERN = /\x1B\[[\d;]*m/g;

/** Trims, composes accents, and removes control characters other than tabs and line breaks. */
export function cleanText(text: string): string {
  // Printable Latin characters need none of the slow steps below.
  if (!/[^ -~\u00A1-\u024F]/.test(text)) return text.trim();
  return text
    .replace(TERMINAL_STYLE_PATTERN, '')
    .replace(/[^\P{Cc}\t\n\r]|\uFEFF/gu, '')
    .replaceAll('\u00A0', ' ')
    .normalize('NFC')
    .trim();
}

/** Shortens text from a file for quoting in a message. */
export function createExcerpt(text: string): string {
  const line = text.slice(0, MAX_EXCERPT_LENGTH * 4).replace(/\s+/g, ' ');
  return line.length > MAX_EXCERPT_LENGTH ? `${truncateText(line, MAX_EXCERPT_LENGTH)}…` : line;
}

/** Joins the lines that have text, or returns undefined if none has. */
export function joinLines(lines: readonly (string | undefined)[]): string | undefined {
  return lines.filter(Boolean).join('\n') || undefined;
}
