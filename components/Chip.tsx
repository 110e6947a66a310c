import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/lib/design/iconName';
import { radii, sizes } from '@/lib/design/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Between the edge of the touch target and the fill. */
export const CHIP_PADDING = 2;

export interface ChipProps {
  /** The name for screen readers, and the visible text unless `text` or `isIconOnly` is set. */
  label: string;
  text?: string;
  icon?: IconName;
  isIconOnly?: boolean;
  /** Makes the chip one option of a radio group. */
  isSelected?: boolean;
  isRound?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  text = label,
  icon,
  isIconOnly,
  isSelected,
  isRound,
  onPress,
}: ChipProps) {
  const { colors, tints, scheme } = useTheme();
  const tint = isSelected ? 'yellow' : undefined;
  const backgroundColor = isSelected ? tints.yellow.fill : colors.mutedFill;
  // The two dark fills are too similar to show the selection.
  const borderColor = isSelected && scheme === 'dark' ? tints.yellow.text : backgroundColor;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isRound && styles.round, { backgroundColor, borderColor }]}>
        {icon && <Icon name={icon} size={18} tint={tint} />}
        {!isIconOnly && (
          <AppText variant="secondaryStrong" color="secondaryText" tint={tint} style={styles.text}>
            {text}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: CHIP_PADDING,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 9,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: 10,
  },
  round: { paddingHorizontal: 11, borderRadius: radii.round },
  text: { flexShrink: 1 },
});
