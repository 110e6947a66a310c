import type { Item } from '@/lib/model/item';

import type { RowChange } from './changeSet';

const STATE_PROPERTIES: ReadonlySet<string> = new Set(['state', 'completedAt', 'revision']);

/** True when only the state, the completion time and the revision differ. */
export function isStateOnlyChange({ before, after }: RowChange<Item>): boolean {
  if (!before || !after) return false;
  const keys = Object.keys({ ...before, ...after }) as (keyof Item)[];
  return keys.every((key) => STATE_PROPERTIES.has(key) || before[key] === after[key]);
}

/** True when an item is only completed or reopened. */
export function isToggleChange(change: RowChange<Item>): boolean {
  return (
    change.before?.state !== 'inactive' &&
    change.after?.state !== 'inactive' &&
    isStateOnlyChange(change)
  );
}

/** True when an item or its subitems are only completed or reopened. */
export function isTickChange({ id, before, after }: RowChange<Item>): boolean {
  if (!before || !after) return false;
  const { subitems } = before;
  const hasSameSubitems =
    subitems.length === after.subitems.length &&
    after.subitems.every(
      (subitem, index) =>
        subitem.id === subitems[index]?.id && subitem.text === subitems[index].text,
    );
  return hasSameSubitems && isToggleChange({ id, before, after: { ...after, subitems } });
}

/** Raises the revision with every state change and never lowers it, not even for an undo. */
export function assignRevision(change: RowChange<Item>): RowChange<Item> {
  const { before, after } = change;
  if (!before || !after) return change;
  const minRevision = before.state === after.state ? before.revision : before.revision + 1;
  return after.revision >= minRevision
    ? change
    : { ...change, after: { ...after, revision: minRevision } };
}
