import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

type Element = ReturnType<typeof screen.getByText>;

function getCellOffset(element: Element | null): number {
  if (!element) throw new Error('The text is not inside a FlashList cell');
  const top = StyleSheet.flatten(element.props.style)?.top;
  return typeof top === 'number' ? top : getCellOffset(element.parent);
}

/** The matching texts from top to bottom. FlashList reuses cells, so the tree is in another order. */
export function getRowTexts(pattern: RegExp): string[] {
  return screen
    .getAllByText(pattern)
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map(({ props }) => props.children);
}
