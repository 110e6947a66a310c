import { createContext, type ReactNode } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { IconName } from '@/lib/design/iconName';
import type { TintName } from '@/lib/design/theme';

/** One entry of a row's swipes, its long-press sheet and its screen reader actions, or of a menu. */
export interface MenuAction {
  key: string;
  label: string;
  icon: IconName;
  run(): void;
  /** A second line in the sheet. */
  detail?: string;
  /** Gives the action a swipe button of this colour. Other actions sit behind "More". */
  swipeTint?: TintName;
  isDestructive?: boolean;
  /** Marks the current choice in a sheet of choices. */
  isSelected?: boolean;
}

export interface DialogOptions<Value> {
  title: string;
  message?: string;
  /** The dialog adds a Cancel button below these. */
  buttons: readonly { label: string; value: Value; isDestructive?: boolean }[];
  cancelLabel?: string;
}

export interface PromptOptions {
  title: string;
  fieldLabel: string;
  initialText?: string;
  submitLabel: string;
  getError?(text: string): string | undefined;
  /** Gets the trimmed text. The dialog stays open, with the text, until this resolves truthy. */
  submit(text: string): Promise<unknown>;
}

export interface Overlays {
  showActionSheet(title: string, actions: readonly MenuAction[]): void;
  /** Shows any content in a scrolling bottom sheet. */
  showSheet(title: string, renderContent: (close: () => void) => ReactNode): void;
  /** Resolves to the value of the pressed button, or to undefined on Cancel. */
  showDialog<const Value>(options: DialogOptions<Value>): Promise<Value | undefined>;
  showPrompt(options: PromptOptions): void;
  /** Shows a `Dialog` or another full-screen element above the app. */
  showOverlay(render: (close: () => void) => ReactNode): void;
}

export const OverlayContext = createContext<Overlays | undefined>(undefined);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
