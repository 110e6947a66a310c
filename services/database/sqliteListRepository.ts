import type { ReportProgress } from '@/lib/async/progress';
import type { Commit } from '@/lib/changes/prepareCommit';
import { splitIntoBatches } from '@/lib/collections/splitIntoBatches';
import type { Item } from '@/lib/model/item';
import type { Settings } from '@/lib/model/settings';
import { shareCommonValues } from '@/lib/model/shareCommonValues';
import type { DeletedRows, TrashEntry, TrashSummary } from '@/lib/model/trashEntry';
import type { Instant, LocalDate } from '@/lib/model/values';
import type { Totals } from '@/lib/totals/totals';

import { SELECT_ITEMS, toItem, type ItemRecord } from './itemRecord';
import type { ItemPage, ListRepository, Overview } from './listRepository';
import { migrateDatabase } from './migrations';
import { CREATE_ROW_WRITES_VIEW } from './rowWrites';
import type { SqlDriver, SqlValue } from './sqlDriver';
import { ROWS_PER_STATEMENT, writeCommits } from './writeCommits';

/**
 * `synchronous` keeps its default of FULL, so the log is flushed before a commit resolves. Without
 * the size limit, the log would keep the size of the largest import.
 */
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 4194304;
  PRAGMA foreign_keys = ON`;

export class SqliteListRepository implements ListRepository {
  constructor(private readonly driver: SqlDriver) {}

  async open(): Promise<void> {
    await migrateDatabase(this.driver);
    await this.driver.runScript(`${CONNECTION_PRAGMAS}; ${CREATE_ROW_WRITES_VIEW}`);
  }

  commit(commits: readonly Commit[], reportProgress?: ReportProgress): Promise<void> {
    return writeCommits(this.driver, commits, reportProgress);
  }

  async loadOverview(): Promise<Overview> {
    const [settings] = await this.loadJsonRows<Settings>('settings');
    return {
      bundles: await this.loadJsonRows('bundles'),
      lists: await this.loadJsonRows('lists'),
      sections: await this.loadJsonRows('sections'),
      media: await this.loadJsonRows('media'),
      settings,
      totalsByListId: await this.loadTotals(),
      updatedAtByListId: await this.loadUpdateTimes(),
    };
  }

  loadItems(listId: string, page?: ItemPage): Promise<Item[]> {
    const { order, id } = page?.after ?? { order: Number.MIN_SAFE_INTEGER, id: '' };
    return this.queryItems(
      'WHERE list_id = ? AND (manual_order, id) > (?, ?) ORDER BY manual_order, id LIMIT ?',
      // In SQLite, a negative limit means no limit.
      [listId, order, id, page?.limit ?? -1],
    );
  }

  async loadItemsById(itemIds: readonly string[]): Promise<Item[]> {
    const items: Item[] = [];
    for (const batch of splitIntoBatches(itemIds, ROWS_PER_STATEMENT)) {
      const clause = 'WHERE id IN (SELECT value FROM json_each(?))';
      items.push(...(await this.queryItems(clause, [JSON.stringify(batch)])));
    }
    return items;
  }

  searchItems(normalizedQuery: string, limit: number): Promise<Item[]> {
    // Unlike LIKE, instr gives "%" and "_" no special meaning.
    return this.queryItems('WHERE instr(search_text, ?) > 0 LIMIT ?', [normalizedQuery, limit]);
  }

  loadDatedItems(firstDay: LocalDate): Promise<Item[]> {
    return this.queryItems(
      `WHERE tagged_date IS NOT NULL
         AND (tagged_date >= ? OR (date_kind = 'due' AND state = 'normal'))
       ORDER BY tagged_date, id`,
      [firstDay],
    );
  }

  loadItemsWithMedia(): Promise<Item[]> {
    return this.queryItems('WHERE media_count > 0', []);
  }

  async loadTrashSummaries(): Promise<TrashSummary[]> {
    const summaries = await this.loadJsonRows<TrashSummary>('trash_entries');
    return summaries.sort((first, second) => second.deletedAt.localeCompare(first.deletedAt));
  }

  async loadTrashEntry(entryId: string): Promise<TrashEntry | undefined> {
    const [record] = await this.driver.query<{ data: string; deleted_rows: string }>(
      'SELECT data, deleted_rows FROM trash_entries WHERE id = ?',
      [entryId],
    );
    if (!record) return undefined;
    const summary = JSON.parse(record.data) as TrashSummary;
    return { ...summary, rows: JSON.parse(record.deleted_rows) as DeletedRows };
  }

  async readValue(key: string): Promise<unknown> {
    const [record] = await this.driver.query<{ data: string }>(
      'SELECT data FROM stored_values WHERE key = ?',
      [key],
    );
    return record && (JSON.parse(record.data) as unknown);
  }

  async readValues(keyPrefix: string): Promise<Map<string, unknown>> {
    const records = await this.driver.query<{ key: string; data: string }>(
      'SELECT key, data FROM stored_values WHERE instr(key, ?) = 1',
      [keyPrefix],
    );
    return new Map(records.map(({ key, data }) => [key, JSON.parse(data)]));
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return value === undefined
      ? this.driver.run('DELETE FROM stored_values WHERE key = ?', [key])
      : this.driver.run('REPLACE INTO stored_values VALUES (?, ?)', [key, JSON.stringify(value)]);
  }

  private async queryItems(clauses: string, parameters: SqlValue[]): Promise<Item[]> {
    const records = await this.driver.query<ItemRecord>(`${SELECT_ITEMS} ${clauses}`, parameters);
    return shareCommonValues(records.map(toItem));
  }

  private async loadJsonRows<Row>(tableName: string): Promise<Row[]> {
    const records = await this.driver.query<{ data: string }>(`SELECT data FROM ${tableName}`, []);
    return records.map(({ data }) => JSON.parse(data) as Row);
  }

  private async loadTotals(): Promise<Map<string, Totals>> {
    const records = await this.driver.query<{ list_id: string; totals: string }>(
      `SELECT list_id, json_group_object(key, value) AS totals FROM list_totals
       WHERE value <> 0 GROUP BY list_id`,
      [],
    );
    return new Map(records.map((record) => [record.list_id, JSON.parse(record.totals) as Totals]));
  }

  private async loadUpdateTimes(): Promise<Map<string, Instant>> {
    const records = await this.driver.query<{ list_id: string; updated_at: Instant }>(
      'SELECT list_id, updated_at FROM list_updates',
      [],
    );
    return new Map(records.map((record) => [record.list_id, record.updated_at]));
  }
}
