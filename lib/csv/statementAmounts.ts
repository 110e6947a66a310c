import type { FormatContext } from '@/lib/i18n/formatContext';
import type { ImportOptions, ImportQuestion } from '@/lib/import/importTypes';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Money } from '@/lib/model/values';
import { toSumUnits } from '@/lib/money/money';

import { findMappedColumn } from './mapColumns';
import { addMoney, getOutflowSign } from './moneyFlow';
import { splitNumberText } from './numberText';
import type { ColumnPlan } from './planColumns';
import type { Entry } from './readEntries';
import { getEntryAmount, separateBalanceRows } from './runningBalance';

const CARD_COLUMN_PATTERN = /^(cardmember|purchasedby|clearingdate)$/;
const CARD_PAYMENT_PATTERN = /payment.*thank you|directpay/i;

function setEntryAmount({ item }: Entry, amount: Money | undefined): void {
  item.fields = { ...item.fields, amount };
}

function negateAmounts(entries: readonly Entry[]): void {
  for (const entry of entries)
    setEntryAmount(entry, addMoney(undefined, getEntryAmount(entry), -1));
}

function getSign(money: Money | undefined): number {
  return Math.sign(money?.minorUnits ?? 0);
}

/** A card statement can list charges as positive and the payment of the bill as negative. */
function isCardStatement(negativeEntries: readonly Entry[], plan: ColumnPlan): boolean {
  return (
    plan.labelledColumns.some(({ key }) => CARD_COLUMN_PATTERN.test(key)) ||
    negativeEntries.some(({ item }) => CARD_PAYMENT_PATTERN.test(item.title ?? ''))
  );
}

/**
 * Most rows of a statement are money that leaves. Where the signs say otherwise and no running
 * balance confirms them, this asks, and reverses them if the file has the opposite convention.
 */
export function applySignConvention(
  entries: readonly Entry[],
  plan: ColumnPlan,
  { answersByQuestionId = {} }: ImportOptions,
  { t }: FormatContext,
): ImportQuestion[] {
  const column = findMappedColumn(plan.mapping, 'amount');
  const hasOtherEvidence = ['direction', 'balance'].some((key) =>
    findMappedColumn(plan.mapping, key),
  );
  if (!column || hasOtherEvidence) return [];

  const { hasPositiveOutflows } = listTypes[plan.type];
  // "CR" is money in, and was read as positive.
  if (column.samples.some((text) => splitNumberText(text)?.isCredit)) {
    if (hasPositiveOutflows) negateAmounts(entries);
    return [];
  }

  const outflowSign = getOutflowSign(plan.type);
  const { transactions } = separateBalanceRows(entries);
  const filterBySign = (sign: number) =>
    transactions.filter((entry) => getSign(getEntryAmount(entry)) === sign);
  const outflows = filterBySign(outflowSign);
  if (filterBySign(-outflowSign).length <= outflows.length) return [];

  const isReversed = hasPositiveOutflows || isCardStatement(outflows, plan);
  const [listAnswer, reversedAnswer] = hasPositiveOutflows ? ['out', 'in'] : ['in', 'out'];
  const id = `positiveAmounts:${column.index}`;
  const chosenAnswer = answersByQuestionId[id];
  const answer = chosenAnswer ?? (isReversed ? reversedAnswer : listAnswer);
  if (answer === reversedAnswer) negateAmounts(entries);

  const isOpen = !chosenAnswer && outflows.length > 0;
  const messageKey = isReversed ? 'reversedSigns' : 'ambiguousSigns';
  return [
    {
      id,
      title: t('fileImport.questions.positiveAmounts', { column: column.label }),
      choices: [
        { value: 'in', label: t('fileImport.targets.credit') },
        { value: 'out', label: t('fileImport.targets.debit') },
      ],
      answer,
      openMessage: isOpen ? t(`fileImport.questions.${messageKey}`) : undefined,
    },
  ];
}

/** Returns what the running balance shows, or undefined if no fee lies between two balances. */
function inferFeeTreatment(chronologicalEntries: readonly Entry[]) {
  let separateLead = 0;
  let previousBalance: Money | undefined;
  for (const entry of chronologicalEntries) {
    const { fee, balance } = entry;
    const amount = getEntryAmount(entry);
    if (fee && balance && previousBalance) {
      const change = toSumUnits(balance) - toSumUnits(previousBalance);
      const difference = Math.abs(change - (amount ? toSumUnits(amount) : 0));
      if (difference === 0) separateLead -= 1;
      else if (difference === Math.abs(toSumUnits(fee))) separateLead += 1;
    }
    previousBalance = balance ?? previousBalance;
  }
  if (separateLead === 0) return undefined;
  return separateLead > 0 ? 'separate' : 'included';
}

/** Charges each fee to its amount, unless the bank has included it already. */
export function applyFees(
  chronologicalEntries: readonly Entry[],
  plan: ColumnPlan,
  { answersByQuestionId = {} }: ImportOptions,
  { t }: FormatContext,
): ImportQuestion[] {
  const column = findMappedColumn(plan.mapping, 'fee');
  const feeEntries = chronologicalEntries.filter(({ fee }) => fee);
  if (!column || feeEntries.length === 0) return [];

  const isNetAmount = /^net|total/.test(findMappedColumn(plan.mapping, 'amount')?.key ?? '');
  const evidence =
    inferFeeTreatment(chronologicalEntries) ?? (isNetAmount ? 'included' : undefined);
  const id = `fees:${column.index}`;
  const chosenAnswer = answersByQuestionId[id];
  const answer = evidence ?? chosenAnswer ?? 'separate';
  if (answer === 'separate') {
    // Banks write fees with either sign. The rarer sign is a refunded fee.
    const chargeSign = feeEntries.reduce((sum, { fee }) => sum + getSign(fee), 0) < 0 ? -1 : 1;
    const sign = chargeSign * getOutflowSign(plan.type);
    for (const entry of feeEntries)
      setEntryAmount(entry, addMoney(getEntryAmount(entry), entry.fee, sign));
  }
  if (evidence) return [];

  return [
    {
      id,
      title: t('fileImport.questions.fees', { column: column.label }),
      choices: (['separate', 'included'] as const).map((value) => ({
        value,
        label: t(`fileImport.answers.${value}`),
      })),
      answer,
      openMessage: chosenAnswer ? undefined : t('fileImport.questions.ambiguousFees'),
    },
  ];
}
