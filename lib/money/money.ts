import currencies from 'currency-codes/data';

import type { FormatContext } from '@/lib/i18n/formatContext';
import type { Money } from '@/lib/model/values';
import { formatNumber } from '@/lib/numbers/formatNumber';

/** The largest exponent in ISO 4217. Sums use it, so amounts of any exponent add exactly. */
export const MAX_MONEY_EXPONENT = 4;

const exponentsByCurrency = new Map(currencies.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(code: string): boolean {
  return exponentsByCurrency.has(code);
}

export function getCurrencyExponent(currency: string): number {
  return exponentsByCurrency.get(currency) ?? 2;
}

/** Returns the amount as an integer count of ten-thousandths, the unit of all money sums. */
export function toSumUnits({ minorUnits, exponent }: Money): number {
  return minorUnits * 10 ** (MAX_MONEY_EXPONENT - exponent);
}

/** `sumUnits` must be a whole number of minor units at `exponent`. */
export function fromSumUnits(sumUnits: number, exponent = MAX_MONEY_EXPONENT): Money {
  return { minorUnits: sumUnits / 10 ** (MAX_MONEY_EXPONENT - exponent), exponent };
}

/** Returns digits with a decimal point and `exponent` decimals, such as "-12.50". */
export function toDecimalText({ minorUnits, exponent }: Money): string {
  return (minorUnits / 10 ** exponent).toFixed(exponent);
}

/** Reads digits with a decimal point, without floating-point arithmetic. */
export function fromDecimalText(decimalText: string, minExponent: number): Money {
  const pointIndex = decimalText.indexOf('.');
  const integerDigits = pointIndex < 0 ? decimalText : decimalText.slice(0, pointIndex);
  const fractionDigits = decimalText.slice(integerDigits.length + 1);
  const exponent =
    fractionDigits.length > minExponent
      ? Math.max(minExponent, fractionDigits.replace(/0+$/, '').length)
      : minExponent;
  const digits = integerDigits + fractionDigits.padEnd(exponent, '0').slice(0, exponent);
  // `|| 0` turns "-0" and a bare sign into 0.
  return { minorUnits: Number(digits) || 0, exponent };
}

/** Shows the currency's decimals, and more only where the amount has more, so nothing is rounded. */
export function formatMoney(money: Money, context: FormatContext): string {
  return formatNumber(money.minorUnits / 10 ** money.exponent, context, {
    style: 'currency',
    currency: context.currency,
    minimumFractionDigits: getCurrencyExponent(context.currency),
    maximumFractionDigits: MAX_MONEY_EXPONENT,
  });
}
