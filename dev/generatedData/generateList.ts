import { addDays } from 'date-fns/addDays';

import { toLocalDay } from '@/lib/dates/localDate';
import type { ListContents } from '@/lib/files/listContents';
import { createList } from '@/lib/lists/createList';
import { createItem, NO_CATEGORY, type Item } from '@/lib/model/item';
import type { ListTypeId } from '@/lib/model/list';
import { ORDER_GAP } from '@/lib/ordering/order';

export const GENERATED_LIST_TYPES = [
  'standard',
  'shopping',
  'account',
  'packWeight',
  'outline',
] as const satisfies readonly ListTypeId[];
export type GeneratedListType = (typeof GENERATED_LIST_TYPES)[number];

const WORDS = (
  'apples Batteries café Dentist envelope flour Garden headlamp invoice jalapeño Kettle lentils ' +
  'Müsli notebook olives Passport quilt rope Sunscreen tickets umbrella vinegar Wool yogurt Zürich'
).split(' ');
const CATEGORIES = ['Home', 'Food', 'Travel', 'Clothing', 'Tools', NO_CATEGORY];
const OUTLINE_LEVEL_CYCLE = [1, 2, 2, 3, 3, 2, 1, 2] as const;
const DATE_RANGE_DAY_COUNT = 1000;

/** A repeatable stand-in for a random integer below `limit`, independent for each `salt`. */
function hashIndex(index: number, salt: number, limit: number): number {
  const mixed = Math.imul(index * 31 + salt, 0x9e3779b1);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 8) % limit;
}

function generateText(index: number, salt: number, wordCount: number): string {
  return Array.from(
    { length: wordCount },
    (_, wordIndex) => WORDS[hashIndex(index, salt + wordIndex, WORDS.length)],
  ).join(' ');
}

function generateTypeValues(type: GeneratedListType, index: number, now: Date): Partial<Item> {
  const dayOffset = hashIndex(index, 0, DATE_RANGE_DAY_COUNT);
  const money = { minorUnits: 50 + hashIndex(index, 1, 9000), exponent: 2 };
  const quantity = 1 + hashIndex(index, 2, 3);
  switch (type) {
    case 'standard':
      return index % 20 === 7
        ? { date: toLocalDay(addDays(now, dayOffset - 30)), dateKind: 'due' }
        : {};
    case 'shopping':
      return { fields: { quantity, price: money } };
    case 'account':
      return {
        date: toLocalDay(addDays(now, -dayOffset)),
        fields: { amount: { ...money, minorUnits: money.minorUnits * (index % 3 ? -1 : 2) } },
      };
    case 'packWeight':
      return { fields: { quantity, weight: 5 + dayOffset, worn: index % 9 === 0 } };
    case 'outline':
      return { level: OUTLINE_LEVEL_CYCLE[index % OUTLINE_LEVEL_CYCLE.length] };
  }
}

/**
 * A list with the id `generated-<type>`. Titles are unique, a third of the items have a note and a
 * fifth are completed. A shorter list is the start of a longer one.
 */
export function generateList(type: GeneratedListType, itemCount: number, now: Date): ListContents {
  const createdAt = now.toISOString();
  const list = createList({
    id: `generated-${type}`,
    name: `Generated ${type}`,
    type,
    order: GENERATED_LIST_TYPES.indexOf(type) * ORDER_GAP,
    categories: CATEGORIES,
    createdAt,
  });
  const items = Array.from({ length: itemCount }, (_, index) =>
    createItem({
      // As long as a UUID and as scattered, which matters to SQLite's primary key index.
      id: `${hashIndex(index, 3, 2 ** 24).toString(16)}-${type}-${index}`.padEnd(36, '-'),
      listId: list.id,
      order: (index + 1) * ORDER_GAP,
      createdAt,
      title: `${generateText(index, 10, 1 + hashIndex(index, 4, 3))} ${index + 1}`,
      content: index % 3 === 1 ? generateText(index, 15, 3 + hashIndex(index, 5, 12)) : undefined,
      category: CATEGORIES[hashIndex(index, 6, CATEGORIES.length)],
      ...(index % 5 === 4 && { state: 'completed', completedAt: createdAt }),
      ...generateTypeValues(type, index, now),
    }),
  );
  return { list, sections: [], items };
}
