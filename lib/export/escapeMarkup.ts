const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Escapes text for an HTML or XML element or a double-quoted attribute. */
export function escapeMarkup(text: string): string {
  // XML has no way to represent these control characters.
  return text.replace(/[&<>"]|[^\P{Cc}\t\n\r]/gu, (character) => ENTITIES[character] ?? '');
}
