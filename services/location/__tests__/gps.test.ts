import { TEST_NOW } from '@/test/builders';
import { createFakeLocationSource } from '@/test/fakes/fakeGeoServices';

import { createGps } from '../gps';

function buildPosition(accuracyMeters: number) {
  return { coordinate: { latitude: 40, longitude: -105 }, accuracyMeters };
}

function startRequest(source = createFakeLocationSource()) {
  const controller = new AbortController();
  const gps = createGps(source, () => TEST_NOW);
  return { source, gps, controller, fix: gps.acquireFix(controller.signal) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an accurate position stops the receiver at once', async () => {
  const { source } = startRequest();

  source.reportPosition(buildPosition(8));
  await jest.advanceTimersByTimeAsync(0);

  expect(source.isReceiverRunning()).toBe(false);
});

test('of several coarse positions, the most accurate one is the fix after 5 s', async () => {
  const { source, fix } = startRequest();

  for (const accuracyMeters of [200, 40, 90]) source.reportPosition(buildPosition(accuracyMeters));
  await jest.advanceTimersByTimeAsync(5000);

  expect(await fix).toEqual({ ...buildPosition(40), takenAt: TEST_NOW });
});

test('without a position, the receiver stops after 5 s', async () => {
  const { source } = startRequest();

  await jest.advanceTimersByTimeAsync(5000);

  expect(source.isReceiverRunning()).toBe(false);
});

test('a receiver that starts after the timeout is stopped', async () => {
  const stopWatching = jest.fn();
  startRequest({
    ...createFakeLocationSource(),
    watchPosition: () => new Promise((resolve) => setTimeout(() => resolve(stopWatching), 6000)),
  });

  await jest.advanceTimersByTimeAsync(6000);

  expect(stopWatching).toHaveBeenCalledTimes(1);
});

test('an aborted request has no fix, even after a coarse position', async () => {
  const { source, controller, fix } = startRequest();
  source.reportPosition(buildPosition(200));

  controller.abort();

  expect(await fix).toBeUndefined();
});

test('a receiver that fails to start rejects the request', async () => {
  const watchPosition = () => Promise.reject(new Error('Location services are disabled'));

  const { fix } = startRequest({ ...createFakeLocationSource(), watchPosition });

  await expect(fix).rejects.toThrow('Location services are disabled');
});
