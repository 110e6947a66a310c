import { StyleSheet, View } from 'react-native';

import { Chip, CHIP_PADDING, type ChipProps } from './Chip';

export interface ChipOption<Value> extends Omit<ChipProps, 'isSelected' | 'isRound' | 'onPress'> {
  value: Value;
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  isRound?: boolean;
}

/** A single choice among a few options. It wraps when they do not fit one line. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value: selectedValue,
  onChange,
  isRound,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          isRound={isRound}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the padding of the outer chips, so that their fills align with other content.
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginHorizontal: -CHIP_PADDING },
});
