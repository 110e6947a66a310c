import { insertRow, mergeChangeSets, type ChangeSet } from '@/lib/changes/changeSet';
import { createList } from '@/lib/lists/createList';
import { createItem } from '@/lib/model/item';
import { LISTS_TAB_OWNER_ID, type Section } from '@/lib/model/section';
import type { Instant } from '@/lib/model/values';
import { ORDER_GAP } from '@/lib/ordering/order';

import { createEverydayLists } from './everydayLists';
import { createLongTextLists } from './longTextLists';
import { createMoneyLists } from './moneyLists';
import { createOutdoorLists } from './outdoorLists';
import { createDateGetter, type SampleList } from './sampleValues';
import { createTripLists } from './tripLists';
import { createWorkLists } from './workLists';

const BUNDLE_ID = 'sample-bundle';

/** One list of each type, with the id `sample-<type>` and the item ids `sample-<type>-1` and up. */
export function createSampleData(now: Date): ChangeSet {
  const createdAt = now.toISOString();
  const getDate = createDateGetter(now);
  const listsBySectionTitle = {
    Everyday: createEverydayLists(getDate),
    Money: createMoneyLists(getDate),
    Outdoors: createOutdoorLists(getDate),
    Work: createWorkLists(getDate),
  };
  const samples = [
    ...Object.entries(listsBySectionTitle).flatMap(([title, lists]) =>
      lists.map((list) => ({ ...list, sectionId: getSectionId(LISTS_TAB_OWNER_ID, title) })),
    ),
    ...createTripLists(getDate).map((list) => ({ ...list, bundleId: BUNDLE_ID })),
  ];
  const bundle = {
    id: BUNDLE_ID,
    name: 'Iceland trip',
    sectionId: getSectionId(LISTS_TAB_OWNER_ID, 'Outdoors'),
    order: getOrder(samples.length),
    createdAt,
  };

  return mergeChangeSets([
    {
      bundles: [insertRow(bundle)],
      sections: createSections(LISTS_TAB_OWNER_ID, Object.keys(listsBySectionTitle)).map(insertRow),
    },
    ...samples.map((sample, index) => insertSampleList(sample, getOrder(index), createdAt)),
  ]);
}

export function createLongTextData(now: Date): ChangeSet {
  return mergeChangeSets(
    createLongTextLists(createDateGetter(now)).map((sample, index) =>
      insertSampleList(sample, getOrder(index), now.toISOString()),
    ),
  );
}

function insertSampleList(
  { items, ...values }: SampleList,
  order: number,
  createdAt: Instant,
): ChangeSet {
  const listId = `sample-${values.type}`;
  const sectionTitles = new Set(items.flatMap(({ sectionTitle }) => sectionTitle ?? []));
  return {
    lists: [insertRow(createList({ id: listId, order, createdAt, ...values }))],
    sections: createSections(listId, [...sectionTitles]).map(insertRow),
    items: items.map(({ sectionTitle, ...itemValues }, index) =>
      insertRow(
        createItem({
          id: `${listId}-${index + 1}`,
          listId,
          sectionId: sectionTitle && getSectionId(listId, sectionTitle),
          order: getOrder(index),
          createdAt,
          completedAt: itemValues.state === 'completed' ? createdAt : undefined,
          ...itemValues,
        }),
      ),
    ),
  };
}

function createSections(ownerId: string, titles: readonly string[]): Section[] {
  return titles.map((title, index) => ({
    id: getSectionId(ownerId, title),
    ownerId,
    title,
    collapsed: false,
    order: getOrder(index),
  }));
}

function getSectionId(ownerId: string, title: string): string {
  return `${ownerId}-section-${title.toLowerCase().replaceAll(' ', '-')}`;
}

function getOrder(index: number): number {
  return (index + 1) * ORDER_GAP;
}
