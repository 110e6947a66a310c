import fc from 'fast-check';

import type { ChangeSet } from '@/lib/changes/changeSet';
import { undoChangeSet } from '@/stores/runOperation';

import { buildItems, buildList } from '../builders';
import { createTestStore } from '../createTestStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSqliteRepository } from '../fakes/createSqliteRepository';
import { runRandomOperation } from './randomOperations';
import { readStoredState, recomputeTotals, type StoredState } from './storedState';

const SEQUENCE_COUNT = 40;
const OPERATIONS_PER_SEQUENCE = 250;

const list = buildList({ type: 'outline' });
const data = { lists: [list], items: buildItems(list, ['Tent', 'Stove', 'Map']) };

function omitRevisions(state: StoredState) {
  return { ...state, items: state.items.map((item) => ({ ...item, revision: 0 })) };
}

async function runSequence(seed: number) {
  const { repository } = await createSqliteRepository();
  const sqliteStore = await createTestStore(data, { ...createFakeServices(), repository });
  const fakeStore = await createTestStore(data);
  const initialState = await readStoredState(repository);
  const changeSets: ChangeSet[] = [];
  sqliteStore.commitListeners.add((changeSet) => changeSets.push(changeSet));

  const numbers = fc.array(fc.noBias(fc.nat()), { minLength: 24, maxLength: 24 });
  for (const operationNumbers of fc.sample(numbers, { seed, numRuns: OPERATIONS_PER_SEQUENCE })) {
    await runRandomOperation(sqliteStore, operationNumbers);
    await runRandomOperation(fakeStore, operationNumbers);
  }
  const sqliteState = await readStoredState(repository);
  const fakeState = await readStoredState(fakeStore.services.repository);
  const publishedTotals = sqliteStore.getState().totalsByListId;

  for (const changeSet of [...changeSets].reverse()) await undoChangeSet(sqliteStore, changeSet);
  const undoneState = await readStoredState(repository);
  return { initialState, sqliteState, fakeState, publishedTotals, undoneState };
}

describe(`${SEQUENCE_COUNT * OPERATIONS_PER_SEQUENCE} random operations`, () => {
  const results: Awaited<ReturnType<typeof runSequence>>[] = [];
  const warn = jest.spyOn(console, 'warn');

  beforeAll(async () => {
    for (let seed = 1; seed <= SEQUENCE_COUNT; seed++) results.push(await runSequence(seed));
  }, 600_000);

  test('all succeed', () => {
    expect(warn).not.toHaveBeenCalled();
  });

  test('leave SQLite and the fake in equal states', () => {
    for (const { sqliteState, fakeState } of results) expect(sqliteState).toEqual(fakeState);
  });

  test('leave stored totals that equal the sums over the items', () => {
    for (const { sqliteState } of results) {
      expect(sqliteState.totals).toEqual(recomputeTotals(sqliteState));
    }
  });

  test('leave the same totals in the store as in SQLite', () => {
    for (const { sqliteState, publishedTotals } of results) {
      expect(Object.fromEntries(publishedTotals)).toMatchObject(sqliteState.totals);
    }
  });

  test('are undone to the initial state, revisions aside', () => {
    for (const { initialState, undoneState } of results) {
      expect(omitRevisions(undoneState)).toEqual(omitRevisions(initialState));
    }
  });
});
