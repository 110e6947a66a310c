import { readFileSync } from 'node:fs';
import path from 'node:path';

import { mapColors } from '@/lib/design/mapColors';
import { buildFormatContext } from '@/test/builders';

import { createRoutePath } from '../mapPaths';
import { findPinAt, selectSpacedPins, type Pin } from '../pins';
import { projectCoordinate } from '../projection';
import { calculateScaleBar } from '../scaleBar';
import { readTileArchive } from '../tileArchive';
import { PALETTE_CHUNK_OFFSET } from '../tileFormat';
import { listVisibleTiles } from '../visibleTiles';

const SIZE = { width: 200, height: 200 };

function buildPin(id: string, longitude: number): Pin {
  const coordinate = { latitude: 0, longitude };
  return { id, number: 1, label: id, coordinate, point: projectCoordinate(coordinate) };
}

describe('pins', () => {
  const pins = [buildPin('first', 0), buildPin('second', 0.01)];

  test('of two overlapping pins, the selected one shows', () => {
    expect(selectSpacedPins(pins, 'second', 8)).toMatchObject([{ id: 'second' }]);
  });

  test('zoomed in, both show in their order', () => {
    expect(selectSpacedPins(pins, 'first', 14)).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  });

  test.each([
    [70, 'first'],
    [110, undefined],
  ])('with the tip at y = 100, a touch at y = %i hits %s', (y, expectedId) => {
    expect(findPinAt(pins, { x: 100, y }, { x: 0.5, y: 0.5, zoom: 14 }, SIZE)?.id).toBe(expectedId);
  });
});

describe('the route', () => {
  test('a leg across the 180th meridian takes the short way', () => {
    const points = [buildPin('west', 135).point, buildPin('east', -135).point];
    expect(createRoutePath(points, { x: 1, y: 0.5, zoom: 0 }, SIZE)).toBe(
      'M68.0 100.0L132.0 100.0',
    );
  });

  test('a leg that is longer than the view is clipped to it', () => {
    const points = [buildPin('west', -10).point, buildPin('east', 10).point];
    expect(createRoutePath(points, { x: 0.5, y: 0.5, zoom: 8 }, SIZE)).toMatch(
      /^M-?0.0 100.0L200.0 100.0$/,
    );
  });
});

test('at zoom 12 on the equator, the scale bar shows 2 km in 52 points', () => {
  expect(calculateScaleBar({ x: 0.5, y: 0.5, zoom: 12 }, buildFormatContext())).toEqual({
    label: '2 km',
    width: 52,
  });
});

describe('tiles', () => {
  const archive = new Uint8Array(
    readFileSync(path.join(__dirname, '../../../assets/mapTiles.zip')),
  );

  test('the view over the 180th meridian shows the tiles of both edges', () => {
    const tiles = listVisibleTiles({ x: 1, y: 0.375, zoom: 2 }, SIZE);
    expect(tiles.map(({ name }) => name)).toEqual(['2-3-1', '2-0-1']);
  });

  test('the archive has at most 5 MB', () => {
    expect(archive.length).toBeLessThanOrEqual(5_000_000);
  });

  test.each(['light', 'dark'] as const)(
    'the palette of a %s tile starts with its water',
    (scheme) => {
      const image = readTileArchive(archive, scheme).get('5-31-31') ?? [];
      const firstColorOffset = PALETTE_CHUNK_OFFSET + 8;
      const color = Buffer.from(image).toString('hex', firstColorOffset, firstColorOffset + 3);
      expect(`#${color.toUpperCase()}`).toBe(mapColors[scheme].water);
    },
  );
});
