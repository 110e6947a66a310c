import type { ColorScheme } from '@/lib/design/theme';
import type { Appearance } from '@/lib/model/settings';

export interface ColorSchemeSource {
  getColorScheme(): ColorScheme;
  /** Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Makes the keyboard, system pickers and the window background match the app. */
  applyAppearance(appearance: Appearance, backgroundColor: string): void;
}
