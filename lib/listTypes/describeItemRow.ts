import type { FormatContext } from '@/lib/i18n/formatContext';
import { joinTexts } from '@/lib/i18n/joinTexts';
import { isOverdue } from '@/lib/items/dueState';
import { getItemLabel } from '@/lib/items/itemLabel';
import { NO_CATEGORY, type Item } from '@/lib/model/item';

import { getCategoryTint } from './categoryTint';
import { describeRepeatPill } from './describeRepeatPill';
import { listTypes } from './listTypes';
import { DATE_KIND_TINTS, formatRelativeDay, formatTimeOfDate } from './rowDates';
import type { PillDescription, RowDescription, RowOptions } from './rowDescription';

/** More than a row's lines can hold. Laying out the rest of a long text would slow scrolling. */
const MAX_ROW_TEXT_LENGTH = 400;

/** A type's description after the rules that all types share. */
export interface ItemRowDescription extends RowDescription {
  title: string;
  pills: readonly PillDescription[];
  /** One line of text, without details and pills. */
  isCompact: boolean;
  isStruckThrough: boolean;
  isDimmed: boolean;
}

export function describeItemRow(
  item: Item,
  options: RowOptions,
  context: FormatContext,
): ItemRowDescription {
  const { list } = options;
  const definition = listTypes[list.type];
  const row = definition.describeRow(item, options, context);
  const title = row.title || getItemLabel(item) || context.t('common.untitled');
  const isCompact = definition.hasCellLayouts
    ? list.cellLayout === 'compact'
    : Boolean(definition.hasCondensedMode) && list.condensed;
  const isStruckThrough = item.state === 'completed' && !definition.keepsCompletedItems;
  const pills =
    isCompact || isStruckThrough
      ? []
      : [...(row.pills ?? []), ...describeCommonPills(item, row, options, context)];

  return {
    ...row,
    title: title.slice(0, MAX_ROW_TEXT_LENGTH),
    // An item without a title takes its label from the content, which must not show twice.
    detail:
      isCompact || row.detail === title ? undefined : row.detail?.slice(0, MAX_ROW_TEXT_LENGTH),
    pills: pills.filter((pill) => typeof pill === 'object'),
    thumbnail: isCompact ? undefined : row.thumbnail,
    isCompact,
    isStruckThrough,
    isDimmed: isStruckThrough || item.state === 'inactive',
  };
}

function describeCommonPills(
  item: Item,
  row: RowDescription,
  { list, isGrouped }: RowOptions,
  context: FormatContext,
): (PillDescription | undefined)[] {
  const { t } = context;
  const { date, category, repeat, reminderLeadMinutes, mediaIds } = item;
  const pills = [row.includesDate ? undefined : describeDatePill(item, context)];

  const isScheduled = date !== undefined && !listTypes[list.type].hasLogDates;
  if (isScheduled && reminderLeadMinutes !== undefined) {
    pills.push({ text: t('listTypes.row.reminder'), tint: 'purple', icon: 'bell-outline' });
  }
  if (isScheduled && repeat) pills.push(describeRepeatPill(repeat, context));
  const isCategoryShown = row.includesCategory || (isGrouped && list.sortMode === 'category');
  if (category !== NO_CATEGORY && !isCategoryShown) {
    pills.push({ text: category, tint: getCategoryTint(category, list), icon: 'tag-outline' });
  }
  if (mediaIds.length > 0) {
    const label = t('listTypes.row.attachmentCount', { count: mediaIds.length });
    pills.push({ text: String(mediaIds.length), label, tint: 'blue', icon: 'paperclip' });
  }
  return pills;
}

function describeDatePill(item: Item, context: FormatContext): PillDescription | undefined {
  const { date, dateKind } = item;
  if (!date) return undefined;
  const { t, now } = context;
  const dateText = joinTexts(formatRelativeDay(date, context), formatTimeOfDate(date, context));
  if (!dateKind) return { text: dateText, tint: 'blue', icon: 'calendar-blank-outline' };
  if (isOverdue(item, now)) {
    const text = joinTexts(t('listTypes.row.overdue'), dateText);
    return { text, tint: 'red', icon: 'calendar-alert-outline' };
  }
  return {
    text: joinTexts(t(`fields.dateKinds.${dateKind}`), dateText),
    tint: DATE_KIND_TINTS[dateKind],
    icon: 'calendar-blank-outline',
  };
}
