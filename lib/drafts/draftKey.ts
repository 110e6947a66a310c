/** The prefix of every draft's key among the repository's values. */
export const DRAFT_KEY_PREFIX = 'draft:';

/** These kinds are followed by the id of a stored list or item. `newList` is followed by a type. */
const OWNED_DRAFT_KINDS = ['item', 'newItem', 'list', 'addField'] as const;

export type DraftName = `${(typeof OWNED_DRAFT_KINDS)[number] | 'newList'}:${string}`;

export function getDraftKey(draftName: DraftName): string {
  return DRAFT_KEY_PREFIX + draftName;
}

/** The id of the list or item that the draft at `key` belongs to. A new list's draft has none. */
export function getDraftOwnerId(key: string): string | undefined {
  const prefixes = OWNED_DRAFT_KINDS.map((kind) => getDraftKey(`${kind}:`));
  const prefix = prefixes.find((candidate) => key.startsWith(candidate));
  return prefix && key.slice(prefix.length);
}
