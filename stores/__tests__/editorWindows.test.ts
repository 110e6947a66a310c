import { closeWindow, createEditorWindowStore, openWindow } from '../editorWindows';

const TENT = { listId: 'packing', itemId: 'tent' };
const NEW_ITEM = { listId: 'packing' };

function openTwoWindows() {
  const store = createEditorWindowStore();
  openWindow(store, TENT, 'right');
  openWindow(store, NEW_ITEM, 'right');
  return store;
}

test('the second window docks at the free side', () => {
  const { windows } = openTwoWindows().getState();

  expect(windows.map(({ position }) => position)).toEqual(['right', 'left']);
});

test('opening an item that has a window raises that window', () => {
  const store = openTwoWindows();

  openWindow(store, TENT, 'right');

  expect(store.getState()).toMatchObject({ windows: { length: 2 }, frontKey: 'item:tent' });
});

test('closing the front window raises the other', () => {
  const store = openTwoWindows();

  closeWindow(store, 'newItem:packing');

  expect(store.getState().frontKey).toBe('item:tent');
});
