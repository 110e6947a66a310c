import { calculateDeclination } from '../declination';

const DENVER = { latitude: 39.74, longitude: -104.99 };
const BOSTON = { latitude: 42.36, longitude: -71.06 };

test('in 2027, magnetic north is about 7° east in Denver', () => {
  expect(calculateDeclination(DENVER, new Date(2027, 0, 10))).toBeCloseTo(7, 0);
});

test('in 2027, magnetic north is about 14° west in Boston', () => {
  expect(calculateDeclination(BOSTON, new Date(2027, 0, 10))).toBeCloseTo(-14, 0);
});

test.each([2001, 2035])('the year %i, outside the model, uses its nearest day', (year) => {
  expect(Math.abs(calculateDeclination(DENVER, new Date(year, 0)) - 7)).toBeLessThan(1);
});
