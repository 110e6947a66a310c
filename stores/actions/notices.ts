import type { AppStore, Notice } from '../appStore';

export function showNotice(store: AppStore, notice: Notice): void {
  store.setState({ notice });
}

/** Shows `message` to the user and logs `cause` for developers. */
export function showError(store: AppStore, message: string, cause?: unknown): void {
  if (cause !== undefined) console.warn(message, cause);
  showNotice(store, { message, isError: true });
}

/** Does nothing if a newer notice has replaced `notice`. */
export function dismissNotice(store: AppStore, notice: Notice): void {
  if (store.getState().notice === notice) store.setState({ notice: undefined });
}
