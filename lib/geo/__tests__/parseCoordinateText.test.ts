import { parseCoordinateText } from '../parseCoordinateText';

test.each([
  ['39.7392, -104.9903', 39.7392, -104.9903],
  ['39.7392 −104.9903', 39.7392, -104.9903],
  ['(39.7392,-104.9903)', 39.7392, -104.9903],
  ['39,104', 39, 104],
  ['48,1 11,5', 48.1, 11.5],
  ['48,137154, 11,576124', 48.137154, 11.576124],
  ['48,1;11,5', 48.1, 11.5],
  ['48,1,11,5', 48.1, 11.5],
  ['33.8688° S, 151.2093° E', -33.8688, 151.2093],
  ['n39.5w104.5', 39.5, -104.5],
  ['104.5 W 39.5 N', 39.5, -104.5],
  [`39°44'21.1"N 104°59'25.1"W`, 39.739194, -104.990306],
  ['39°44′21″N 104°59′25″W', 39.739167, -104.990278],
  ['39 44 21 N 104 59 25 W', 39.739167, -104.990278],
  ['N 39° 44.352 W 104° 59.418', 39.7392, -104.9903],
  [`48° 8' 13,8" N, 11° 34' 34,0" E`, 48.137167, 11.576111],
  [`-0°30', 10°15'`, -0.5, 10.25],
  ['Lat: 39.7392, Lon: -104.9903', 39.7392, -104.9903],
  ['Latitude 39.7392\nLongitude -104.9903', 39.7392, -104.9903],
  ['geo:39.7392,-104.9903;u=35', 39.7392, -104.9903],
  ['geo:0,0?q=39.7392,-104.9903(Denver)', 39.7392, -104.9903],
  ['https://maps.apple.com/?ll=39.7392%2C-104.9903&q=Denver', 39.7392, -104.9903],
  ['https://www.google.com/maps/@39.7392,-104.9903,15z', 39.7392, -104.9903],
  [
    'https://www.google.com/maps/place/A/@1.5,2.5,9z/data=!3d39.7392!4d-104.9903',
    39.7392,
    -104.9903,
  ],
  ['https://www.openstreetmap.org/#map=15/39.7392/-104.9903', 39.7392, -104.9903],
])('%s is %d, %d', (text, latitude, longitude) => {
  expect(parseCoordinateText(text)).toEqual({
    latitude: expect.closeTo(latitude, 5),
    longitude: expect.closeTo(longitude, 5),
  });
});

test.each([
  ['a place name', 'Denver'],
  ['one number', '39.7392'],
  ['three numbers', '39.7 104.9 1609'],
  ['an ambiguous comma', '39,5,104'],
  ['two latitudes', '39 N 40 S'],
  ['one hemisphere letter', '39 N 104'],
  ['a sign with a hemisphere letter', '-39 S, 104 E'],
  ['60 minutes', `39°60'N 104°0'W`],
  ['minutes after decimal degrees', `39.5°30'N 104°0'W`],
  ['the longitude label first', 'Lon: 10, Lat: 20'],
  ['a link without a coordinate', 'https://maps.app.goo.gl/abc123'],
  ['a geo link to an address', 'geo:0,0?q=Denver'],
])('%s is not a coordinate', (_description, text) => {
  expect(parseCoordinateText(text)).toBeUndefined();
});
