import fc from 'fast-check';

import type { WatchItem } from '@/lib/watch/protocol';
import { toggleItem } from '@/stores/actions/itemState';
import { startPhoneAndWatch } from '@/test/startPhoneAndWatch';

import { toggleWatchItem } from '../stores/toggleWatchItem';

const ITEM_TITLES = ['Tent', 'Stove', 'Café ☕'];
const SETTLING_TIME_MS = 180_000;
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 150 };

const stepArbitrary = fc.record({
  action: fc.constantFrom('tickPhone', 'tickPhone', 'tickWatch', 'tickWatch', 'disconnect'),
  itemIndex: fc.nat(ITEM_TITLES.length - 1),
  pauseMs: fc.constantFrom(0, 10, 600, 2000, 31_000),
});

const transmissionArbitrary = fc.record({
  copyCount: fc.constantFrom(0, 1, 1, 1, 2, 3),
  delayMs: fc.constantFrom(0, 5, 700, 4000, 20_000),
  chunkLength: fc.integer({ min: 1, max: 200 }),
});

const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
  transmissions: fc.array(transmissionArbitrary, { maxLength: 60, size: 'max' }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Tick = Pick<WatchItem, 'id' | 'state' | 'revision'>;

function toTick({ id, state, revision }: Tick): Tick {
  return { id, state, revision };
}

/** Plays the steps over a faulty network, then lets both sides sync over a faultless one. */
async function runScenario({ steps, transmissions }: Scenario) {
  jest.clearAllTimers();
  const { list, items, network, phone, watch, loadPhoneItems, getWatchItems } =
    await startPhoneAndWatch(ITEM_TITLES);
  network.transmissions = [...transmissions];
  const phoneTicks: Tick[] = items.map(toTick);
  const watchTicks: Tick[] = [];

  for (const { action, itemIndex, pauseMs } of steps) {
    const item = items[itemIndex]!;
    if (action === 'disconnect') network.disconnect();
    if (action === 'tickPhone') {
      await toggleItem(phone, item);
      phoneTicks.push(toTick((await loadPhoneItems())[itemIndex]!));
    }
    if (action === 'tickWatch') {
      await toggleWatchItem(watch, list.id, item.id);
      watchTicks.push(toTick(getWatchItems()[itemIndex]!));
    }
    await jest.advanceTimersByTimeAsync(pauseMs);
  }
  network.transmissions = [];
  await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);

  return {
    phoneTicks,
    watchTicks,
    phoneItems: (await loadPhoneItems()).map(toTick),
    watchItems: getWatchItems().map(toTick),
    unacknowledgedChanges: watch.getState().changes,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('dropped, split, repeated and delayed messages leave both sides with the same items', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { phoneItems, watchItems, unacknowledgedChanges } = await runScenario(scenario);

      expect(watchItems).toEqual(phoneItems);
      expect(unacknowledgedChanges).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  ));

test('each item ends with its tick of the highest revision, and with the phone’s on a tie', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { phoneItems, phoneTicks, watchTicks } = await runScenario(scenario);

      // The sort is stable, so the phone's tick stays ahead of an equal one from the watch.
      const rankedTicks = [...phoneTicks, ...watchTicks].sort(
        (first, second) => second.revision - first.revision,
      );
      const expectedItems = phoneItems.map(({ id }) => rankedTicks.find((tick) => tick.id === id));
      expect(phoneItems).toEqual(expectedItems);
    }),
    PROPERTY_OPTIONS,
  ));
