import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_DELAY_MS = 150;

export interface Search {
  isOpen: boolean;
  text: string;
  /** The trimmed text, once typing has paused. Empty when nothing is searched for. */
  query: string;
  setText(text: string): void;
  open(): void;
  close(): void;
}

export function useSearch(): Search {
  const [text, setText] = useState<string>();
  const trimmedText = text?.trim() ?? '';
  const [debouncedText] = useDebounce(trimmedText, DEBOUNCE_DELAY_MS);
  const query = trimmedText && debouncedText;
  return useMemo(
    () => ({
      isOpen: text !== undefined,
      text: text ?? '',
      query,
      setText,
      open: () => setText(''),
      close: () => setText(undefined),
    }),
    [text, query],
  );
}
