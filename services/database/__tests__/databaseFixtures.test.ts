import { LIST_TYPE_IDS } from '@/lib/model/list';
import { createSqliteRepository } from '@/test/fakes/createSqliteRepository';
import { readStoredState, recomputeTotals } from '@/test/faults/storedState';
import { readFixture } from '@/test/files';

// The fixture is a file that a release wrote. It is never regenerated: migrations must adapt to it.
async function openVersion1() {
  const { repository } = await createSqliteRepository(readFixture('database1.db'));
  await repository.open();
  return { repository, state: await readStoredState(repository) };
}

test('a version 1 database opens with a list of every type', async () => {
  const { state } = await openVersion1();

  expect(new Set(state.lists.map(({ type }) => type))).toEqual(new Set(LIST_TYPE_IDS));
});

test('a version 1 database opens with every row that was written to it', async () => {
  const { state } = await openVersion1();

  expect(state).toEqual(JSON.parse(new TextDecoder().decode(readFixture('database1.json'))));
});

test('the totals of a version 1 database match its items', async () => {
  const { state } = await openVersion1();

  expect(state.totals).toEqual(recomputeTotals(state));
});

test('a search finds an item of a version 1 database', async () => {
  const { repository } = await openVersion1();

  expect(await repository.searchItems('puffin', 100)).toContainEqual(
    expect.objectContaining({ id: 'album-1' }),
  );
});
