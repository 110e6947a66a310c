import { buildItems, buildList } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';

import { printList } from '../printList';

const list = buildList();
const data = { lists: [list], items: buildItems(list, ['Tent']) };

test('the printer gets a page with the stored items', async () => {
  const services = createFakeServices();

  await printList(await createTestStore(data, services), list);

  expect(services.printer.printedPages).toEqual([expect.stringContaining('Tent')]);
});

test('a failed print job shows an error', async () => {
  const services = createFakeServices();
  jest.spyOn(services.printer, 'printHtml').mockRejectedValue(new Error('No printer'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const store = await createTestStore(data, services);

  await printList(store, list);

  expect(store.getState().notice).toMatchObject({ isError: true });
});
