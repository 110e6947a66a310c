import { buildList } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';

import { createAppStore, type AppStore } from '../../appStore';
import { addItems } from '../items';
import { startApp } from '../startApp';
import { submitRecoverably } from '../submittedText';

const list = buildList();
const draftKey = `draft:addField:${list.id}`;

function submitText(store: AppStore, text: string) {
  return submitRecoverably(store, { listId: list.id, text }, () =>
    addItems(store, list.id, [{ title: text }]),
  );
}

test('text that waited for a list to load returns to the add field after a restart', async () => {
  const store = await createTestStore({ lists: [list] });
  const { repository } = store.services;
  jest.spyOn(repository, 'loadItems').mockReturnValue(new Promise(() => undefined));
  void submitText(store, 'Tent');
  void submitText(store, 'Stove');
  await repository.writeValue(draftKey, { text: 'Ma' });

  await startApp(createAppStore(store.services));

  expect(await repository.readValue(draftKey)).toEqual({ text: 'Tent\nStove\nMa' });
});

test('text whose item was stored does not return after a restart', async () => {
  const store = await createTestStore({ lists: [list] });
  await submitText(store, 'Tent');

  await startApp(createAppStore(store.services));

  expect(await store.services.repository.readValue(draftKey)).toBeUndefined();
});

test('a draft that was not yet cleared does not repeat its submitted text', async () => {
  const store = await createTestStore({ lists: [list] });
  const { repository } = store.services;
  jest.spyOn(repository, 'loadItems').mockReturnValue(new Promise(() => undefined));
  await repository.writeValue(draftKey, { text: 'Ten' });
  void submitText(store, 'Tent');

  await startApp(createAppStore(store.services));

  expect(await repository.readValue(draftKey)).toEqual({ text: 'Tent' });
});
