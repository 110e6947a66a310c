/** The `ownerId` of the sections on the Lists tab. */
export const LISTS_TAB_OWNER_ID = 'listsTab';

export interface Section {
  id: string;
  /** A list id, or `LISTS_TAB_OWNER_ID`. */
  ownerId: string;
  title: string;
  collapsed: boolean;
  order: number;
}
