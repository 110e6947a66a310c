import { toEmailUrl, toPhoneUrl } from '../contactUrls';
import { toDirectionsUrl, toMapUrl } from '../mapUrls';
import { toWebAddress } from '../webAddress';

test.each([
  ['+1 (303) 555-0142', 'tel:+13035550142'],
  ['+44 (0) 20 7946 0958', 'tel:+442079460958'],
  ['555 0142 ext. 12', 'tel:5550142,12'],
  ['1-800-FLOWERS', 'tel:18003569377'],
  ['555 0142 (home)', 'tel:5550142'],
  ['555 0142,1#', 'tel:5550142,1%23'],
  ['ask Ada', undefined],
])('the phone number %s gives %s', (phone, expected) => {
  expect(toPhoneUrl(phone)).toBe(expected);
});

test('a question mark in an email address is escaped', () => {
  expect(toEmailUrl('who?@example.com')).toBe('mailto:who%3F@example.com');
});

test.each([
  ['example.com', 'https://example.com/'],
  ['example.com:8080?page=2', 'https://example.com:8080/?page=2'],
  ['HTTP://Example.com/Menu', 'http://example.com/Menu'],
  ['javascript:void(0)', undefined],
  ['file:///menu.pdf', undefined],
  ['ada@example.com', undefined],
  ['bakery', undefined],
  ['harbor bakery.com', undefined],
])('the web address %s gives %s', (text, expected) => {
  expect(toWebAddress(text)).toBe(expected);
});

const pin = { coordinate: { latitude: 39.5, longitude: -104.25 }, title: 'Fish & Chips' };
const postalAddress = { address: '18 Pier Lane\nDenver' };

test.each([
  ['apple', pin, 'https://maps.apple.com/?ll=39.5%2C-104.25&q=Fish%20%26%20Chips'],
  ['apple', postalAddress, 'https://maps.apple.com/?address=18%20Pier%20Lane%2C%20Denver'],
  ['google', pin, 'https://www.google.com/maps/search/?api=1&query=39.5%2C-104.25'],
] as const)('the %s map of %j is %s', (mapsApp, target, expected) => {
  expect(toMapUrl(target, mapsApp)).toBe(expected);
});

test.each([
  ['apple', 'https://maps.apple.com/?daddr=39.5%2C-104.25'],
  ['google', 'https://www.google.com/maps/dir/?api=1&destination=39.5%2C-104.25'],
] as const)('%s directions prefer the coordinate to the address', (mapsApp, expected) => {
  expect(toDirectionsUrl({ ...pin, ...postalAddress }, mapsApp)).toBe(expected);
});
