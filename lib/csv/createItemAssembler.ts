import { getDay } from '@/lib/dates/localDate';
import { commonFields } from '@/lib/fields/commonFields';
import { acceptValue, rejectValue, type ParseResult } from '@/lib/fields/fieldKind';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { joinLines } from '@/lib/import/cleanText';
import type { ImportContext } from '@/lib/import/importTypes';
import type { ListBuilder } from '@/lib/import/listBuilder';
import { getItemFields, listTypes } from '@/lib/listTypes/listTypes';
import {
  MAX_REMINDER_LEAD_MINUTES,
  OUTLINE_LEVELS,
  type Item,
  type Subitem,
} from '@/lib/model/item';
import type { FieldValue, Money } from '@/lib/model/values';
import { toDecimalText } from '@/lib/money/money';
import { clamp } from '@/lib/numbers/clamp';
import { formatPlainNumber } from '@/lib/numbers/formatNumber';

import { parseState } from './auxiliaryTargets';
import { splitParts } from './cellText';
import type { RowValues } from './createRowReader';
import { resolveCurrency } from './currencyMarkers';
import { findMappedColumn } from './mapColumns';
import { addMoney, getOutflowSign, getUsualCreditSign, getUsualDebitSign } from './moneyFlow';
import type { ColumnPlan } from './planColumns';

/** The parsed values by target key. Each has the type that its target's kind parses to. */
interface TypedValues extends Partial<
  Pick<Item, 'state' | 'dateKind' | 'createdAt' | 'completedAt'>
> {
  amount?: Money;
  debit?: Money;
  credit?: Money;
  fee?: Money;
  weight?: number;
  wholePounds?: number;
  direction?: 'debit' | 'credit';
  currency?: string;
  date?: string;
  time?: string;
  latitude?: number;
  longitude?: number;
  firstName?: string;
  middleName?: string;
  lastName?: string;
  category?: string;
  level?: number;
  subitems?: string;
  subitemStates?: string;
  reminderLeadMinutes?: number;
  repeat?: string;
}

const NAME_PART_KEYS = ['firstName', 'middleName', 'lastName'];

function readRepeat(text: string, date: string | undefined): Item['repeat'] {
  const [frequency, anchorDate = date] = text.split(' from ');
  return frequency && anchorDate ? ({ frequency, anchorDate } as Item['repeat']) : undefined;
}

/** Returns the function that combines the parsed cells of a row into an item. */
export function createItemAssembler(
  plan: ColumnPlan,
  builder: ListBuilder,
  listContext: FormatContext,
  context: ImportContext,
) {
  const { t, currency } = listContext;
  const definition = listTypes[plan.type];
  const itemFields = getItemFields({ type: plan.type, columns: plan.dataColumns });
  const outflowSign = getOutflowSign(plan.type);
  const debitFactor = outflowSign * getUsualDebitSign(plan.mapping);
  const creditFactor = -outflowSign * getUsualCreditSign(plan.mapping);
  const hasNameParts = [...plan.mapping.values()].some(({ field }) =>
    NAME_PART_KEYS.includes(field.key),
  );
  const firstLevel = findMappedColumn(plan.mapping, 'level')?.samples.includes('0') ? 0 : 1;

  /** Adds up all mapped columns, so that a tax mapped to "Money out" counts too. */
  function getAmount({ amount, debit, credit, direction }: TypedValues): Money | undefined {
    const isDirected = direction !== undefined && amount !== undefined && amount.minorUnits > 0;
    const directionSign = direction === 'credit' ? -outflowSign : outflowSign;
    const signedAmount = isDirected ? addMoney(undefined, amount, directionSign) : amount;
    return addMoney(addMoney(signedAmount, credit, creditFactor), debit, debitFactor);
  }

  function getSubitems(subitems: string, subitemStates = ''): Subitem[] {
    const states = splitParts(subitemStates);
    return splitParts(subitems)
      .map((text, index) => ({
        id: context.createId(),
        text: plan.isOwnExport ? text : text.trim(),
        done: parseState(states[index]?.trim() ?? '') === 'completed',
      }))
      .filter(({ text }) => text !== '');
  }

  function getLevel(level: number): Item['level'] {
    const ownLevel = plan.isOwnExport && OUTLINE_LEVELS.find((candidate) => candidate === level);
    return ownLevel || builder.clampLevel(level - firstLevel + 1);
  }

  /** Assigns in place, because object spreads are slow without a JIT. */
  function assignProperties(item: Item, values: TypedValues): void {
    item.state = values.state ?? (values.completedAt ? 'completed' : 'normal');
    if (values.level !== undefined) item.level = getLevel(values.level);
    if (values.subitems) item.subitems = getSubitems(values.subitems, values.subitemStates);
    if (values.category) item.category = builder.ensureCategory(values.category);
    if (values.createdAt) item.createdAt = values.createdAt;
    if (values.completedAt) item.completedAt = values.completedAt;
    if (values.dateKind) item.dateKind = values.dateKind;
    if (values.reminderLeadMinutes !== undefined)
      item.reminderLeadMinutes = clamp(values.reminderLeadMinutes, 0, MAX_REMINDER_LEAD_MINUTES);
    if (values.repeat) item.repeat = readRepeat(values.repeat, values.date);
  }

  return (row: RowValues): ParseResult<Item> => {
    const { valuesByKey, addressParts, labelledLines } = row;
    const values = valuesByKey as TypedValues;
    const rowCurrency = values.currency && resolveCurrency(values.currency, currency);
    if (rowCurrency && rowCurrency !== currency) {
      return rejectValue(
        t('fileImport.errors.otherCurrency', { cellCurrency: rowCurrency, currency }),
      );
    }

    values.amount = getAmount(values);
    if (values.fee?.minorUnits) {
      labelledLines.unshift(`${t('fileImport.targets.fee')}: ${toDecimalText(values.fee)}`);
    }
    if (values.wholePounds !== undefined) values.weight = (values.weight ?? 0) + values.wholePounds;
    if (values.time && values.date) values.date = `${getDay(values.date)}T${values.time}`;
    else if (values.time) labelledLines.push(`${t('fileImport.targets.time')}: ${values.time}`);
    if (values.latitude !== undefined || values.longitude !== undefined) {
      const text = [values.latitude, values.longitude]
        .map((degrees) => (degrees === undefined ? '?' : formatPlainNumber(degrees)))
        .join(', ');
      const result = fieldKinds.coordinate.parseCsv(text, commonFields.coordinate, listContext);
      if (!result.isValid) return result;
      valuesByKey.coordinate = result.value;
    }

    const fields: Record<string, FieldValue> = {};
    const item = builder.createItem({ fields });
    for (const { key, property, storageKey = key } of itemFields) {
      const value = valuesByKey[key];
      if (value === undefined) continue;
      if (property) (item as Record<typeof property, unknown>)[property] = value;
      else fields[storageKey] = value;
    }
    assignProperties(item, values);
    if (hasNameParts) {
      item.title = mergeParts(
        item.title,
        [values.firstName, values.middleName, values.lastName],
        ' ',
      );
    }
    if (addressParts.length > 0) item.address = mergeParts(item.address, addressParts, ', ');
    if (values.repeat && !item.repeat)
      labelledLines.push(`${t('fileImport.targets.repeat')}: ${values.repeat}`);
    if (labelledLines.length > 0) item.content = joinLines([item.content, ...labelledLines]);

    const error = definition.validateItem?.(item, listContext);
    return error ? rejectValue(error.message) : acceptValue(item);
  };
}

/** Appends the `parts` that `text` does not contain yet. Exports often have both. */
function mergeParts(
  text: string | undefined,
  parts: readonly (string | undefined)[],
  separator: string,
) {
  const newParts = parts.filter((part) => part && !text?.includes(part));
  return newParts.length > 0 ? [text, ...newParts].filter(Boolean).join(separator) : text;
}
