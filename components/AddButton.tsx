import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { sizes } from '@/lib/design/metrics';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface AddButtonProps {
  label: string;
  /** The small variant for a tablet's sidebar, which leaves the squircle to the open list. */
  isInHeader?: boolean;
  onPress(): void;
}

/** The squircle "+". Pass it to `Screen` as `floatingButton`. */
export function AddButton({ label, isInHeader, onPress }: AddButtonProps) {
  const { colors, shadows } = useTheme();
  if (isInHeader) return <IconButton isRaised icon="plus" label={label} onPress={onPress} />;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.accentIcon, boxShadow: shadows.floating }]}
    >
      <Icon name="plus" size={32} color="labelOnFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    borderCurve: 'continuous',
  },
});
