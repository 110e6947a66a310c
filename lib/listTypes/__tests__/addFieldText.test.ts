import { buildFormatContext } from '@/test/builders';

import { parseGearText } from '../parseGearText';
import { parseWaypointText } from '../parseWaypointText';

const context = buildFormatContext();

describe('parseGearText', () => {
  test.each([
    ['Tent 540 g', 'Tent', { weight: 540 }],
    ['Tent\t1.2kg', 'Tent', { weight: 1200 }],
    ['Quilt, 1 lb 16 oz', 'Quilt', { weight: 907.18474 }],
    ['Pad 1/2 lb', 'Pad', { weight: 226.796185 }],
    ['Stove 1 ½ kg', 'Stove', { weight: 1500 }],
    ['Socks 45 g x2 worn', 'Socks', { weight: 45, quantity: 2, worn: true }],
    ['8x Stakes 9g', 'Stakes', { weight: 9, quantity: 8 }],
    ['Fuel 100 g 212 g consumable', 'Fuel 100 g', { weight: 212, consumable: true }],
    ['20 degree quilt 610 g', '20 degree quilt', { weight: 610 }],
  ])('"%s" is "%s" with %j', (text, title, fields) => {
    expect(parseGearText(text, context)).toEqual({ title, fields });
  });

  test.each(['Spot 400', 'Tarp 8 x 10 ft', 'Tarp 8 x 10', '540 g'])(
    '"%s" has no values',
    (text) => {
      expect(parseGearText(text, context)).toBeUndefined();
    },
  );

  test('"Zelt 1,2 kg" is 1200 g where the decimal separator is a comma', () => {
    const germanContext = buildFormatContext({ decimalSeparator: ',' });

    expect(parseGearText('Zelt 1,2 kg', germanContext)?.fields).toEqual({ weight: 1200 });
  });
});

describe('parseWaypointText', () => {
  const coordinate = { latitude: 32.75, longitude: -116.5 };

  test.each([
    ['Hauser Creek 32.75, -116.50', 'Hauser Creek'],
    ['Camp 2, 32.750 -116.500', 'Camp 2'],
    ['Spring 32°45\'0"N 116°30\'0"W', 'Spring'],
    ['Gate https://maps.google.com/?q=32.750,-116.500', 'Gate'],
    ['32.75, -116.50', undefined],
  ])('"%s" is a coordinate with the name %s', (text, title) => {
    expect(parseWaypointText(text, context)).toEqual({ title, coordinate });
  });

  test('"mile 15.4" before the coordinate is the mile marker', () => {
    expect(parseWaypointText('Creek mile 15.4 32.75, -116.50', context)).toEqual({
      title: 'Creek',
      coordinate,
      fields: { mileMarker: 15.4 },
    });
  });

  test.each(['Camp 2 3', 'Camp mile 1234567890123', 'Summit 132.75, -116.50'])(
    '"%s" is only a name',
    (text) => {
      expect(parseWaypointText(text, context)).toBeUndefined();
    },
  );
});
