import { calculateBearing, calculateDistance } from '../greatCircle';

// The worked example of Ed Williams's Aviation Formulary: 0.623585 rad on a course of 66°.
const LOS_ANGELES = { latitude: 33 + 57 / 60, longitude: -(118 + 24 / 60) };
const NEW_YORK = { latitude: 40 + 38 / 60, longitude: -(73 + 47 / 60) };
// The worked example of Movable Type's latitude and longitude scripts: 968.9 km at 9°07′11″.
const LANDS_END = { latitude: 50.066389, longitude: -5.714722 };
const JOHN_O_GROATS = { latitude: 58.643889, longitude: -3.07 };
const WEST_OF_ANTIMERIDIAN = { latitude: 0, longitude: 179.5 };
const EAST_OF_ANTIMERIDIAN = { latitude: 0, longitude: -179.5 };

describe('calculateDistance', () => {
  test('LAX to JFK is 3,973 km', () => {
    expect(calculateDistance(LOS_ANGELES, NEW_YORK) / 1000).toBeCloseTo(3973, 0);
  });

  test("Land's End to John o' Groats is 968.9 km", () => {
    expect(calculateDistance(LANDS_END, JOHN_O_GROATS) / 1000).toBeCloseTo(968.9, 1);
  });

  test('one degree across the 180th meridian is 111.2 km', () => {
    const meters = calculateDistance(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN);
    expect(meters / 1000).toBeCloseTo(111.2, 1);
  });

  test('antipodal points are 20,015 km apart', () => {
    const meters = calculateDistance(
      { latitude: 8, longitude: 1 },
      { latitude: -8, longitude: -179 },
    );
    expect(meters / 1000).toBeCloseTo(20015, 0);
  });
});

describe('calculateBearing', () => {
  test('LAX to JFK starts at 66°', () => {
    expect(calculateBearing(LOS_ANGELES, NEW_YORK)).toBeCloseTo(66, 0);
  });

  test("Land's End to John o' Groats starts at 9.12°", () => {
    expect(calculateBearing(LANDS_END, JOHN_O_GROATS)).toBeCloseTo(9.12, 2);
  });

  test('eastward across the 180th meridian is 90°', () => {
    expect(calculateBearing(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN)).toBeCloseTo(90);
  });

  test('westward across the 180th meridian is 270°', () => {
    expect(calculateBearing(EAST_OF_ANTIMERIDIAN, WEST_OF_ANTIMERIDIAN)).toBeCloseTo(270);
  });
});
