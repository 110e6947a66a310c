import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

export interface VirtualListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
}

/** A FlashList that is safe to shrink. Use it for every long list. */
export function VirtualList<Row>(props: VirtualListProps<Row>) {
  return <FlashList {...props} CellRendererComponent={props.CellRendererComponent ?? Cell} />;
}

function Cell({ index: _index, onLayout, ...props }: ViewProps & { index: number }) {
  return <View {...props} onLayout={useCellLayoutHandler(onLayout)} />;
}

/**
 * Sends a layout event to the cell's current handler, and drops it once the cell is gone. FlashList
 * throws if a late event reaches the handler of an index that it no longer has:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function useCellLayoutHandler(onLayout: ViewProps['onLayout']) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return (event: LayoutChangeEvent) => currentHandler.current?.(event);
}
