import { NewerDatabaseError } from './listRepository';
import type { SqlDriver } from './sqlDriver';

/** Entry N upgrades the schema from version N to N + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE bundles (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE lists (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE sections (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE media (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE settings (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE trash_entries (id TEXT PRIMARY KEY, data TEXT NOT NULL, deleted_rows TEXT NOT NULL);
  CREATE TABLE stored_values (key TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE items (
    id TEXT PRIMARY KEY,
    list_id TEXT NOT NULL REFERENCES lists DEFERRABLE INITIALLY DEFERRED,
    manual_order INTEGER NOT NULL,
    state TEXT NOT NULL,
    completed_at TEXT,
    revision INTEGER NOT NULL,
    tagged_date TEXT,
    date_kind TEXT,
    media_count INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX items_by_list ON items (list_id, manual_order, id);
  CREATE INDEX items_by_tagged_date ON items (tagged_date) WHERE tagged_date IS NOT NULL;
  CREATE INDEX items_with_media ON items (media_count) WHERE media_count > 0;

  CREATE TABLE list_totals (
    list_id TEXT NOT NULL REFERENCES lists ON DELETE CASCADE,
    key TEXT NOT NULL,
    value INTEGER NOT NULL,
    PRIMARY KEY (list_id, key)
  ) WITHOUT ROWID;
  CREATE TABLE list_updates (
    list_id TEXT PRIMARY KEY REFERENCES lists ON DELETE CASCADE,
    updated_at TEXT NOT NULL
  ) WITHOUT ROWID;
  `,
];

/** Runs each pending migration in its own transaction. It writes nothing to a newer database. */
export async function migrateDatabase(driver: SqlDriver, migrations = MIGRATIONS): Promise<void> {
  const [row] = await driver.query<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  for (const [version, sql] of migrations.entries()) {
    if (version < storedVersion) continue;
    await driver.runTransaction((transaction) =>
      transaction.runScript(`${sql}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
