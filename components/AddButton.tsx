import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { sizes } from '@/lib/design/metrics';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The squircle "+". Pass it to `Screen` as `floatingButton`. */
export function AddButton({ label, onPress }: { label: string; onPress(): void }) {
  const { colors, shadows } = useTheme();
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
