import { createContext } from 'react';

/** The part of a tablet's layout that a screen is in. */
export interface Pane {
  /** True for exactly one of the visible panes. */
  hasSnackbar: boolean;
  /** The height of the tablet's tab bar beneath the pane, which the keyboard covers first. */
  tabBarHeight: number;
}

export const PaneContext = createContext<Pane>({ hasSnackbar: true, tabBarHeight: 0 });
