export function hasMinusSign(numberText: string): boolean {
  return /^\s*[-−]/.test(numberText);
}

/** Replaces any sign of `numberText`, and leaves the rest as it was typed. */
export function setMinusSign(numberText: string, isNegative: boolean): string {
  return (isNegative ? '-' : '') + numberText.replace(/^\s*[-−+]+/, '');
}
