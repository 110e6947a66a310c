import { UNIT_PRESETS } from '@/lib/units/units';
import { buildFormatContext, buildItem, buildList, TEST_NOW } from '@/test/builders';

import { listTypes } from '../listTypes';
import { buildListOfItems } from './buildListOfItems';

describe('a pack weight list', () => {
  const type = 'packWeight';

  test.each([
    [{ weight: 250, quantity: 4 }, '1 kg'],
    [{ weight: 250 }, '0.25 kg'],
    [{ weight: 250, quantity: 0 }, '0 kg'],
  ])('totals %j as %s', (fields, expected) => {
    expect(buildListOfItems({ type }, [{ fields }]).summary.amountText).toBe(expected);
  });

  test('shows 1,000 g as 2 lb 3.3 oz in US units', () => {
    const { summary } = buildListOfItems({ type }, [{ fields: { weight: 1000 } }], {
      units: UNIT_PRESETS.us,
    });

    expect(summary.amountText).toBe('2 lb 3.3 oz');
  });

  test('splits the total into base, worn and consumable, and counts each item once', () => {
    const { figureTexts } = buildListOfItems({ type }, [
      { fields: { weight: 1000 } },
      { fields: { weight: 100, quantity: 2, worn: true } },
      { fields: { weight: 50, worn: true, consumable: true } },
      { fields: { weight: 500, consumable: true } },
    ]);

    expect(figureTexts).toEqual(['Base 1 kg', 'Worn 0.25 kg', 'Consumable 0.5 kg']);
  });

  test('charts the categories in the order of the list', () => {
    const { chartText } = buildListOfItems({ type, categories: ['Shelter', 'Food', 'None'] }, [
      { fields: { weight: 3000 } },
      { category: 'Food', fields: { weight: 2000 } },
      { category: 'Shelter', fields: { weight: 1000 } },
    ]);

    expect(chartText).toBe('Weight by category: Total 6 kg, Shelter 1 kg, Food 2 kg, None 3 kg');
  });

  test('has no card until an item has a weight', () => {
    expect(buildListOfItems({ type }, [{ title: 'Tent' }]).card).toBeUndefined();
  });
});

describe('a mileage list', () => {
  const type = 'mileage';
  const buildTrip = (
    date: string,
    odometerStart: number,
    odometerEnd?: number,
    vehicle = 'Van',
  ) => ({ date, fields: { odometerStart, odometerEnd, vehicle } });

  test.each([
    [4000, 'odometerEnd'],
    [5000, undefined],
    [undefined, undefined],
  ])('with a start of 5000 and an end of %s reports the field %s', (end, expected) => {
    const trip = buildItem(buildList({ type }), buildTrip('2027-01-05', 5000, end));

    expect(listTypes.mileage.validateItem?.(trip, buildFormatContext())?.fieldKey).toBe(expected);
  });

  test('marks a trip without an end as in progress', () => {
    const { rows } = buildListOfItems({ type }, [buildTrip('2027-01-05', 5000)]);

    expect(rows[0]).toMatchObject({ badge: { text: 'In progress' }, amount: undefined });
  });

  test('starts a new trip at the last end of the most recent vehicle', () => {
    const { items } = buildListOfItems({ type }, [
      buildTrip('2027-01-09', 7000),
      buildTrip('2027-01-05', 6000, 7000),
      buildTrip('2027-01-01', 5000, 6000),
      buildTrip('2027-01-07', 100, 200, 'Scooter'),
    ]);

    expect(listTypes.mileage.getNewItemValues?.(items, TEST_NOW)).toEqual({
      date: '2027-01-10',
      fields: { vehicle: 'Van', odometerStart: 7000 },
    });
  });

  test('of two trips on one day, a new trip starts at the higher end', () => {
    const { items } = buildListOfItems({ type }, [
      buildTrip('2027-01-09T08:00', 5000, 6000),
      buildTrip('2027-01-09', 6000, 7000),
    ]);

    expect(listTypes.mileage.getNewItemValues?.(items, TEST_NOW).fields?.odometerStart).toBe(7000);
  });

  test('charts six months, including those without trips', () => {
    const { chartText } = buildListOfItems({ type }, [
      buildTrip('2026-11-30', 0, 12_000),
      buildTrip('2027-01-01', 12_000, 15_500),
    ]);

    expect(chartText).toBe('Distance by month, in km: Aug 0, Sep 0, Oct 0, Nov 12, Dec 0, Jan 3.5');
  });
});

describe('an itinerary', () => {
  const type = 'itinerary';

  test.each([
    [
      [
        { date: '2027-06-12T06:15' },
        { date: '2027-06-14', fields: { endDate: '2027-06-19T10:00' } },
      ],
      'Jun 12 – Jun 19',
    ],
    [[{ date: '2027-06-12T06:15' }, { date: '2027-06-12' }], 'Jun 12'],
    [[{ date: '2027-12-30' }, { date: '2028-01-02' }], 'Dec 30, 2027 – Jan 2, 2028'],
    [[{}], '1 plan'],
  ])('of %j reads "%s"', (plans, expected) => {
    expect(buildListOfItems({ type }, plans).summary.text).toBe(expected);
  });

  test.each([
    ['2027-06-12', []],
    ['2027-06-12T15:00', ['About']],
  ])('tags an approximate plan on %s with %j', (date, expected) => {
    const { rows } = buildListOfItems({ type }, [{ date, dateKind: 'about' }]);

    expect(rows[0]?.pills.map(({ text }) => text)).toEqual(expected);
  });

  test('shows a flight that lands at an earlier local time than it left', () => {
    const { rows } = buildListOfItems({ type }, [
      { date: '2027-06-19T17:05', fields: { endDate: '2027-06-19T16:55' } },
    ]);

    expect(rows[0]?.pills.map(({ text }) => text)).toEqual(['Until 4:55\u00A0PM']);
  });

  test('draws the timeline only between plans of the same day', () => {
    const { rows } = buildListOfItems({ type }, [
      { date: '2027-06-12T19:00' },
      { date: '2027-06-12T06:15' },
      { date: '2027-06-13' },
    ]);

    expect(rows.map(({ timeline }) => timeline?.continuesBelow)).toEqual([false, true, false]);
  });
});

describe('a route along the equator with an unlocated and an inactive waypoint', () => {
  const buildRoute = () =>
    buildListOfItems({ type: 'waypoints' }, [
      { coordinate: { latitude: 0, longitude: 0 } },
      {},
      { coordinate: { latitude: 50, longitude: 50 }, state: 'inactive' },
      { coordinate: { latitude: 0, longitude: 0.05 } },
    ]);

  test('measures from the previous active waypoint that has a location', () => {
    expect(buildRoute().rows.map(({ amount }) => amount?.text)).toEqual([
      undefined,
      undefined,
      undefined,
      '5.6 km',
    ]);
  });

  test('shows the count and the length', () => {
    expect(buildRoute().figureTexts).toEqual(['Waypoints 3', 'In straight lines 5.6 km']);
  });
});
