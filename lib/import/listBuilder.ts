import type { ListContents } from '@/lib/files/listContents';
import { parseCategories } from '@/lib/lists/categories';
import { createList } from '@/lib/lists/createList';
import { countCharacters, truncateText } from '@/lib/lists/names';
import { createItem, OUTLINE_LEVELS, type Item, type OutlineLevel } from '@/lib/model/item';
import { MAX_NAME_LENGTH, type List, type ListTypeId } from '@/lib/model/list';
import type { Section } from '@/lib/model/section';
import { ORDER_GAP } from '@/lib/ordering/order';

import { createExcerpt } from './cleanText';
import { createRowLimitRefusal, MAX_ROW_COUNT } from './importLimits';
import type { ImportContext } from './importTypes';

/** Collects the sections and items that a reader finds, and keeps them within the model's rules. */
export class ListBuilder {
  private readonly items: Item[] = [];
  readonly notices = new Set<string>();
  private readonly sectionsByKey = new Map<string, Section>();
  private readonly categoriesByKey = new Map<string, string>();
  private readonly listId: string;
  private readonly createdAt: string;
  private createdItemCount = 0;
  private previousLevel = 0;

  constructor(private readonly context: ImportContext) {
    this.listId = context.createId();
    this.createdAt = context.formatContext.now.toISOString();
  }

  /** Returns the id of the section with `key`, which is created on first use. */
  ensureSection(title: string, key = title): string {
    let section = this.sectionsByKey.get(key);
    if (!section) {
      section = {
        id: this.context.createId(),
        ownerId: this.listId,
        title: this.limitName(title),
        collapsed: false,
        order: (this.sectionsByKey.size + 1) * ORDER_GAP,
      };
      this.sectionsByKey.set(key, section);
    }
    return section.id;
  }

  /** Returns the list's spelling of `text`, which is added to its categories on first use. */
  ensureCategory(text: string): string {
    const key = text.toLowerCase();
    let category = this.categoriesByKey.get(key);
    if (category === undefined) {
      // The List Editor separates categories with commas.
      category = parseCategories(text.replace(/, ?/g, ' / '))[0] ?? text;
      this.categoriesByKey.set(key, category);
    }
    return category;
  }

  /** Returns the level of the next item: at most 3, and at most one below the previous item. */
  clampLevel(depth: number): OutlineLevel {
    if (depth > OUTLINE_LEVELS.length) {
      this.notices.add(this.context.formatContext.t('fileImport.notices.levelsClamped'));
    }
    const maxLevel = Math.min(this.previousLevel + 1, OUTLINE_LEVELS.length);
    const level = OUTLINE_LEVELS[Math.min(depth, maxLevel) - 1] ?? 1;
    this.previousLevel = level;
    return level;
  }

  /** Returns the next item without adding it. Its id is provisional: loading gives new ids. */
  createItem(values: Partial<Item>): Item {
    this.createdItemCount += 1;
    return createItem({
      id: String(this.createdItemCount),
      listId: this.listId,
      order: this.createdItemCount * ORDER_GAP,
      createdAt: this.createdAt,
      ...values,
    });
  }

  addItem(item: Item): void {
    if (this.items.length === MAX_ROW_COUNT) {
      throw createRowLimitRefusal(this.context.formatContext.t);
    }
    this.items.push(item);
  }

  build(name: string, type: ListTypeId, values: Partial<List> = {}): ListContents {
    const list = createList({
      id: this.listId,
      name: this.limitName(name),
      type,
      order: ORDER_GAP,
      createdAt: this.createdAt,
      categories: parseCategories([...this.categoriesByKey.values()].join(',')),
      threeState: this.items.some(({ state }) => state === 'inactive'),
      ...values,
    });
    return { list, sections: [...this.sectionsByKey.values()], items: this.items };
  }

  private limitName(name: string): string {
    if (countCharacters(name) <= MAX_NAME_LENGTH) return name;
    const { t } = this.context.formatContext;
    const values = { name: createExcerpt(name), maxLength: MAX_NAME_LENGTH };
    this.notices.add(t('fileImport.notices.nameShortened', values));
    return truncateText(name, MAX_NAME_LENGTH);
  }
}
