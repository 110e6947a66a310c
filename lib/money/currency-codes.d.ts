declare module 'currency-codes/data' {
  import type { CurrencyCodeRecord } from 'currency-codes';

  const currencies: CurrencyCodeRecord[];
  export default currencies;
}
