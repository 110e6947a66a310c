import type { ReportProgress } from '@/lib/async/progress';
import { applyRowChanges } from '@/lib/changes/changeSet';
import type { Commit } from '@/lib/changes/prepareCommit';
import type { Bundle } from '@/lib/model/bundle';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Media } from '@/lib/model/media';
import type { Section } from '@/lib/model/section';
import { SETTINGS_ID, type Settings } from '@/lib/model/settings';
import type { TrashEntry } from '@/lib/model/trashEntry';
import { compareOrder, sortByOrder } from '@/lib/ordering/order';
import { addTotals, type Totals } from '@/lib/totals/totals';
import type { ItemPage, ListRepository } from '@/services/database/listRepository';

/** Copies as storage does: undefined properties are dropped and nothing is shared. */
function copyAsJson<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

export class InMemoryListRepository implements ListRepository {
  /** Set these to make `open` or `commit` reject. */
  openError?: Error;
  commitError?: Error;

  private bundles: ReadonlyMap<string, Bundle> = new Map();
  private lists: ReadonlyMap<string, List> = new Map();
  private sections: ReadonlyMap<string, Section> = new Map();
  private items: ReadonlyMap<string, Item> = new Map();
  private media: ReadonlyMap<string, Media> = new Map();
  private trashEntries: ReadonlyMap<string, TrashEntry> = new Map();
  private settings: ReadonlyMap<string, Settings> = new Map();
  private searchTexts = new Map<string, string>();
  private totals = new Map<string, Totals>();
  private updateTimes = new Map<string, string>();
  private values = new Map<string, unknown>();

  async open() {
    if (this.openError) throw this.openError;
  }

  async commit(commits: readonly Commit[], reportProgress?: ReportProgress) {
    if (reportProgress) await reportProgress(1);
    if (this.commitError) throw this.commitError;
    for (const commit of commits) this.applyCommit(commit);
  }

  private applyCommit({ getSearchText, totalsDeltasByListId, committedAt, ...commit }: Commit) {
    const changeSet = copyAsJson(commit.changeSet);
    const lists = applyRowChanges(this.lists, changeSet.lists);
    const items = applyRowChanges(this.items, changeSet.items);
    for (const item of items.values()) {
      if (!lists.has(item.listId)) throw new Error(`Item ${item.id} has no list ${item.listId}`);
    }

    this.lists = lists;
    this.items = items;
    this.bundles = applyRowChanges(this.bundles, changeSet.bundles);
    this.sections = applyRowChanges(this.sections, changeSet.sections);
    this.media = applyRowChanges(this.media, changeSet.media);
    this.trashEntries = applyRowChanges(this.trashEntries, changeSet.trashEntries);
    this.settings = applyRowChanges(this.settings, changeSet.settings);
    for (const change of commit.changeSet.items ?? []) {
      const text = getSearchText(change);
      if (text !== undefined) this.searchTexts.set(change.id, text);
    }
    for (const [listId, delta] of totalsDeltasByListId) {
      this.totals.set(listId, addTotals(this.totals.get(listId) ?? {}, delta));
      this.updateTimes.set(listId, committedAt);
    }
    for (const { id, after } of changeSet.lists ?? []) {
      if (after) continue;
      this.totals.delete(id);
      this.updateTimes.delete(id);
    }
  }

  async loadOverview() {
    return {
      ...copyAsJson({
        bundles: [...this.bundles.values()],
        lists: [...this.lists.values()],
        sections: [...this.sections.values()],
        media: [...this.media.values()],
        settings: this.settings.get(SETTINGS_ID),
      }),
      totalsByListId: new Map([...this.totals].filter(([, sums]) => Object.keys(sums).length > 0)),
      updatedAtByListId: new Map(this.updateTimes),
    };
  }

  async loadItems(listId: string, page?: ItemPage) {
    const items = [...this.items.values()].filter(
      (item) => item.listId === listId && (!page?.after || compareOrder(item, page.after) > 0),
    );
    return copyAsJson(sortByOrder(items).slice(0, page?.limit));
  }

  async loadItemsById(itemIds: readonly string[]) {
    return copyAsJson(itemIds.flatMap((itemId) => this.items.get(itemId) ?? []));
  }

  async searchItems(normalizedQuery: string, limit: number) {
    const matches = this.findItems(({ id }) => this.searchTexts.get(id)?.includes(normalizedQuery));
    return matches.slice(0, limit);
  }

  async loadDatedItems(firstDay: string) {
    const getSortKey = ({ date, id }: Item) => `${date} ${id}`;
    return this.findItems(
      ({ date, dateKind, state }) =>
        date && dateKind && (date >= firstDay || (dateKind === 'due' && state === 'normal')),
    ).sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  }

  async loadItemsWithMedia() {
    return this.findItems((item) => item.mediaIds.length > 0);
  }

  async loadTrashSummaries() {
    return [...this.trashEntries.values()]
      .map(({ rows: _rows, ...summary }) => copyAsJson(summary))
      .sort((first, second) => second.deletedAt.localeCompare(first.deletedAt));
  }

  async loadTrashEntry(entryId: string) {
    return copyAsJson(this.trashEntries.get(entryId));
  }

  async readValue(key: string) {
    return copyAsJson(this.values.get(key));
  }

  async readValues(keyPrefix: string) {
    return new Map(copyAsJson([...this.values].filter(([key]) => key.startsWith(keyPrefix))));
  }

  async writeValue(key: string, value: unknown) {
    if (value === undefined) this.values.delete(key);
    else this.values.set(key, copyAsJson(value));
  }

  private findItems(isMatch: (item: Item) => unknown): Item[] {
    return copyAsJson([...this.items.values()].filter(isMatch));
  }
}
