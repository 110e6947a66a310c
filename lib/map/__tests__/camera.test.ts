import {
  convertViewToWorld,
  fitCamera,
  isClearOfPadding,
  locateInView,
  offsetPoint,
  zoomCamera,
} from '../camera';
import { projectCoordinate, unprojectPoint } from '../projection';
import { convertCameraToRegion, convertRegionToCamera } from '../region';

const SIZE = { width: 390, height: 600 };
const PADDING = { top: 120, bottom: 60, horizontal: 50 };
const DENVER = { latitude: 39.74, longitude: -104.99 };
const REYKJAVIK = { latitude: 64.15, longitude: -21.94 };
const SUVA = { latitude: -18.14, longitude: 178.44 };
const APIA = { latitude: -13.83, longitude: -171.77 };
const CAMERA = { ...projectCoordinate(DENVER), zoom: 10 };

test.each([
  ['one point', [DENVER]],
  ['two continents', [DENVER, REYKJAVIK]],
  ['both sides of the 180th meridian', [SUVA, APIA]],
])('fitting %s keeps every point clear of the padding', (_description, coordinates) => {
  const camera = fitCamera(coordinates, SIZE, PADDING);

  for (const point of coordinates.map(projectCoordinate)) {
    expect(isClearOfPadding(locateInView(point, camera, SIZE), SIZE, PADDING)).toBe(true);
  }
});

test('fitting Fiji and Samoa centers on the Pacific between them', () => {
  expect(unprojectPoint(fitCamera([SUVA, APIA], SIZE, PADDING)).longitude).toBeCloseTo(-176.7, 1);
});

test('zooming keeps the position under the focus still', () => {
  const focus = { x: 40, y: 500 };
  const { x, y } = convertViewToWorld(focus, CAMERA, SIZE);

  expect(convertViewToWorld(focus, zoomCamera(CAMERA, 3, focus, SIZE), SIZE)).toEqual({
    x: expect.closeTo(x, 10),
    y: expect.closeTo(y, 10),
  });
});

test('a pin dragged east across the 180th meridian gets a western longitude', () => {
  const point = projectCoordinate({ latitude: 0, longitude: 135 });
  expect(offsetPoint(point, { x: 64, y: 0 }, 0).longitude).toBeCloseTo(-135);
});

test('a pole projects onto the edge of the map', () => {
  expect(projectCoordinate({ latitude: 90, longitude: 0 }).y).toBeCloseTo(0);
});

test('a camera survives the conversion to a region and back', () => {
  expect(convertRegionToCamera(convertCameraToRegion(CAMERA, SIZE), SIZE)).toEqual({
    x: expect.closeTo(CAMERA.x, 10),
    y: expect.closeTo(CAMERA.y, 10),
    zoom: expect.closeTo(CAMERA.zoom, 10),
  });
});
