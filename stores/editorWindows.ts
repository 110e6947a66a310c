import { createStore, type StoreApi } from 'zustand';

import type { ItemPosition } from '@/lib/items/insertItems';
import type { DockSide, WindowPosition } from '@/lib/tablet/windowFrame';

const MAX_WINDOW_COUNT = 2;

export interface EditorRequest {
  listId: string;
  /** Without it, the editor creates an item at `itemPosition`. */
  itemId?: string;
  itemPosition?: ItemPosition;
}

export interface EditorWindowState extends EditorRequest {
  key: string;
  position: WindowPosition;
}

interface EditorWindowsState {
  /** In opening order, because reordering mounted views would blur their inputs. */
  windows: readonly EditorWindowState[];
  frontKey?: string;
}

export type EditorWindowStore = StoreApi<EditorWindowsState>;

export function createEditorWindowStore(): EditorWindowStore {
  return createStore<EditorWindowsState>(() => ({ windows: [] }));
}

/**
 * Opens the editor's window, or raises it if it is open: two windows for one item, or for new items
 * of one list, would overwrite each other's draft. Returns false at `MAX_WINDOW_COUNT`.
 */
export function openWindow(
  store: EditorWindowStore,
  request: EditorRequest,
  preferredSide: DockSide,
): boolean {
  const { windows } = store.getState();
  const key = request.itemId ? `item:${request.itemId}` : `newItem:${request.listId}`;
  if (windows.some((window) => window.key === key)) {
    raiseWindow(store, key);
    return true;
  }
  if (windows.length >= MAX_WINDOW_COUNT) return false;

  const otherSide = preferredSide === 'left' ? 'right' : 'left';
  const isSideTaken = windows.some(({ position }) => position === preferredSide);
  const position = isSideTaken ? otherSide : preferredSide;
  store.setState({ windows: [...windows, { ...request, key, position }], frontKey: key });
  return true;
}

export function raiseWindow(store: EditorWindowStore, key: string): void {
  store.setState({ frontKey: key });
}

export function moveWindow(store: EditorWindowStore, key: string, position: WindowPosition): void {
  store.setState(({ windows }) => ({
    windows: windows.map((window) => (window.key === key ? { ...window, position } : window)),
  }));
}

export function closeWindow(store: EditorWindowStore, key: string): void {
  const windows = store.getState().windows.filter((window) => window.key !== key);
  store.setState({ windows, frontKey: windows.at(-1)?.key });
}
