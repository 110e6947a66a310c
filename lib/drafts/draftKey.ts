/** The prefix of every draft's key among the repository's values. */
export const DRAFT_KEY_PREFIX = 'draft:';

export function getDraftKey(draftName: string): string {
  return DRAFT_KEY_PREFIX + draftName;
}
