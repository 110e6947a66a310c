import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable, type TouchableProps } from '../Touchable';

interface RowControlProps extends Omit<TouchableProps, 'children'> {
  isReadOnly?: boolean;
  children: ReactNode;
}

/** A pressable part of a row. In a read-only row it looks the same and is not a control. */
export function RowControl({ isReadOnly, ...props }: RowControlProps) {
  return isReadOnly ? <View style={props.style}>{props.children}</View> : <Touchable {...props} />;
}
