import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import type { IconName } from '@/lib/design/iconName';

import { rowStyles } from './rowStyles';

interface ButtonRowProps {
  label: string;
  onPress(): void;
  detail?: string;
  /** The current value of what the row changes. */
  value?: string;
  icon?: IconName;
  /** `navigation` has a chevron. `action` and `destructive` have a coloured label. */
  variant?: 'navigation' | 'action' | 'destructive';
}

const LABEL_COLORS = {
  navigation: 'text',
  action: 'link',
  destructive: 'destructiveText',
} as const;

export function ButtonRow({
  label,
  onPress,
  detail,
  value,
  icon,
  variant = 'navigation',
}: ButtonRowProps) {
  const isLargeText = useIsLargeText();
  const isNavigation = variant === 'navigation';
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={rowStyles.row}
    >
      {icon && <Icon name={icon} size={22} color={isNavigation ? 'secondaryText' : color} />}
      <View style={rowStyles.text}>
        <AppText variant={isNavigation ? 'body' : 'bodyStrong'} color={color}>
          {label}
        </AppText>
        {value && isLargeText ? <AppText color="secondaryText">{value}</AppText> : null}
        {detail ? (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
      </View>
      {value && !isLargeText ? (
        <AppText color="secondaryText" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {isNavigation && <Icon name="chevron-right" size={22} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%', textAlign: 'right' },
});
