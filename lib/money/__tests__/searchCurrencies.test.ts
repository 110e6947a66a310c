import { searchCurrencies } from '../searchCurrencies';

test.each([
  ['japan', 'JPY'],
  ['yen', 'JPY'],
  ['euro', 'EUR'],
  ['all', 'ALL'],
])('the first result for "%s" is %s', (query, expectedCode) => {
  expect(searchCurrencies(query, [])[0]?.code).toBe(expectedCode);
});

test('without a query, a preferred currency comes first', () => {
  expect(searchCurrencies('', ['NOK'])[0]?.code).toBe('NOK');
});
