import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/lib/design/iconName';
import type { TintName } from '@/lib/design/theme';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tint: TintName;
  size?: number;
}

export function IconTile({ icon, tint, size = 44 }: IconTileProps) {
  const { tints } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tints[tint].fill }]}>
      <Icon name={icon} tint={tint} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
