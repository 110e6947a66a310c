import type { FormatContext } from '@/lib/i18n/formatContext';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Money } from '@/lib/model/values';
import { getItemTotals } from '@/lib/totals/itemTotals';
import { addTotals, EMPTY_TOTALS } from '@/lib/totals/totals';
import { buildFormatContext, buildItem, buildList } from '@/test/builders';

import { describeItemRow } from '../describeItemRow';
import { listTypes } from '../listTypes';
import { describeChartAsText } from '../summaryCardDescription';

export function buildCents(minorUnits: number): Money {
  return { minorUnits, exponent: 2 };
}

/** A list of the given items, and everything that its type's definition says about it. */
export function buildListOfItems(
  listValues: Partial<List>,
  itemValues: readonly Partial<Item>[],
  contextValues?: Partial<FormatContext>,
) {
  const list = buildList(listValues);
  const items = itemValues.map((values) => buildItem(list, values));
  const context = buildFormatContext(contextValues);
  const definition = listTypes[list.type];
  const totals = items.map((item) => getItemTotals(item, list)).reduce(addTotals, EMPTY_TOTALS);
  const derived = definition.deriveValues?.(items, list);
  const card = definition.describeSummaryCard?.(totals, { list, derived }, context);
  return {
    list,
    items,
    card,
    summary: definition.summarize(totals, list, context),
    chartText: card?.chart && describeChartAsText(card.chart),
    figureTexts: card?.figures?.flatMap((figure) =>
      figure ? `${figure.label} ${figure.text}` : [],
    ),
    rows: items.map((item) =>
      describeItemRow(
        item,
        { list, derived: derived?.rowValuesByItemId.get(item.id), isGrouped: true },
        context,
      ),
    ),
  };
}
