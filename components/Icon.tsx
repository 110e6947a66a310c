import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/lib/design/iconName';
import type { ColorRole, TintName } from '@/lib/design/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Uses the tint's text colour instead of `color`. */
  tint?: TintName;
}

export function Icon({ name, size = 24, color = 'secondaryText', tint }: IconProps) {
  const { colors, tints } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ? tints[tint].text : colors[color]}
    />
  );
}
