import type { RowChange, TableName } from '@/lib/changes/changeSet';
import type { Commit } from '@/lib/changes/prepareCommit';

// SQLite has no stored procedures, but an insertion into a view runs its triggers, atomically.
// One statement can thus write to every table, and a commit needs one native call.

function createPutSql(tableName: string): string {
  return `INSERT INTO ${tableName} VALUES (NEW.data ->> 'id', NEW.data)
          ON CONFLICT DO UPDATE SET data = excluded.data`;
}

function createDeleteSql(tableName: string): string {
  return `DELETE FROM ${tableName} WHERE id = NEW.data ->> 'id'`;
}

/** What each kind of write does with its JSON in `NEW.data`. */
const SQL_BY_KIND = {
  put_bundles: createPutSql('bundles'),
  put_lists: createPutSql('lists'),
  put_sections: createPutSql('sections'),
  put_media: createPutSql('media'),
  put_settings: createPutSql('settings'),
  // The state stays out of `data`, so that a tick does not rewrite the item's text.
  put_items: `
    REPLACE INTO items (
      id, list_id, manual_order, state, completed_at, revision, tagged_date, date_kind,
      media_count, search_text, data
    ) VALUES (
      NEW.data ->> 'id',
      NEW.data ->> 'listId',
      NEW.data ->> 'order',
      NEW.data ->> 'state',
      NEW.data ->> 'completedAt',
      NEW.data ->> 'revision',
      iif(NEW.data ->> 'dateKind' IS NULL, NULL, NEW.data ->> 'date'),
      NEW.data ->> 'dateKind',
      json_array_length(NEW.data, '$.mediaIds'),
      NEW.search_text,
      json_remove(NEW.data, '$.state', '$.completedAt', '$.revision')
    )`,
  put_item_state: `
    UPDATE items SET
      state = NEW.data ->> 'state',
      completed_at = NEW.data ->> 'completedAt',
      revision = NEW.data ->> 'revision'
    WHERE id = NEW.data ->> 'id'`,
  add_to_total: `
    INSERT INTO list_totals
    VALUES (NEW.data ->> 'listId', NEW.data ->> 'key', NEW.data ->> 'difference')
    ON CONFLICT DO UPDATE SET value = value + excluded.value`,
  put_update_time: `
    REPLACE INTO list_updates VALUES (NEW.data ->> 'listId', NEW.data ->> 'updatedAt')`,
  delete_bundles: createDeleteSql('bundles'),
  delete_lists: createDeleteSql('lists'),
  delete_sections: createDeleteSql('sections'),
  delete_media: createDeleteSql('media'),
  delete_settings: createDeleteSql('settings'),
  delete_items: createDeleteSql('items'),
  delete_trash_entries: createDeleteSql('trash_entries'),
};

export type RowWrite = [kind: keyof typeof SQL_BY_KIND, data: object, searchText?: string];

/** Temporary objects belong to the connection, so the database file's schema does not change. */
export const CREATE_ROW_WRITES_VIEW = [
  'CREATE TEMP VIEW IF NOT EXISTS row_writes (kind, data, search_text) AS SELECT NULL, NULL, NULL',
  ...Object.entries(SQL_BY_KIND).map(
    ([kind, sql]) =>
      `CREATE TEMP TRIGGER IF NOT EXISTS ${kind} INSTEAD OF INSERT ON row_writes
       WHEN NEW.kind = '${kind}' BEGIN ${sql}; END`,
  ),
].join(';');

/** Its parameter is a JSON array of `RowWrite`, which it applies in order. */
export const APPLY_ROW_WRITES = `
  INSERT INTO row_writes SELECT value ->> 0, value -> 1, value ->> 2 FROM json_each(?) ORDER BY key`;

const JSON_TABLE_NAMES = [
  'bundles',
  'lists',
  'sections',
  'media',
  'settings',
] as const satisfies TableName[];

/** Everything in `commit` except its new trash entries, which can be too large for JSON in SQL. */
export function* generateRowWrites(commit: Commit): Generator<RowWrite> {
  const { changeSet, getSearchText, totalsDeltasByListId, committedAt } = commit;
  for (const tableName of JSON_TABLE_NAMES) {
    const changes: readonly RowChange<object>[] = changeSet[tableName] ?? [];
    for (const { id, after } of changes) {
      yield after ? [`put_${tableName}`, after] : [`delete_${tableName}`, { id }];
    }
  }

  for (const change of changeSet.items ?? []) {
    const { id, after } = change;
    const searchText = getSearchText(change);
    if (!after) {
      yield ['delete_items', { id }];
    } else if (searchText !== undefined) {
      yield ['put_items', after, searchText];
    } else {
      const { state, completedAt, revision } = after;
      yield ['put_item_state', { id, state, completedAt, revision }];
    }
  }

  for (const { id, after } of changeSet.trashEntries ?? []) {
    if (!after) yield ['delete_trash_entries', { id }];
  }

  for (const [listId, totalsDelta] of totalsDeltasByListId) {
    for (const [key, difference = 0] of Object.entries(totalsDelta)) {
      yield ['add_to_total', { listId, key, difference }];
    }
    yield ['put_update_time', { listId, updatedAt: committedAt }];
  }
}
