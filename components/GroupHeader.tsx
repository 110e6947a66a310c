import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useIsLargeText } from '@/contexts/LargeTextContext';
import { getNameLineCount } from '@/lib/design/getNameLineCount';
import { sizes, spacing } from '@/lib/design/metrics';
import type { ColorRole } from '@/lib/design/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Touchable } from './Touchable';

const ROTATION_DURATION_MS = 180;

interface GroupHeaderProps {
  title: string;
  titleColor?: ColorRole;
  count?: number;
  /** A subtotal, such as "1.86 kg". */
  amountText?: string;
  isCollapsed: boolean;
  onToggle(): void;
  onLongPress?(): void;
  /** A control after the header, such as a menu button. */
  trailing?: ReactNode;
}

/** The collapsible header of a section or an automatic group. */
export function GroupHeader({
  title,
  titleColor = 'secondaryText',
  count,
  amountText,
  isCollapsed,
  onToggle,
  onLongPress,
  trailing,
}: GroupHeaderProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const countText = count === undefined ? undefined : t('common.itemCount', { count });
  const amount = amountText ? (
    <AppText variant="secondaryStrong" color="secondaryText">
      {amountText}
    </AppText>
  ) : null;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[title, countText, amountText].filter(Boolean).join(', ')}
        aria-expanded={!isCollapsed}
        onPress={() => onToggle()}
        onLongPress={onLongPress}
        style={[styles.row, styles.header]}
      >
        <View style={styles.title}>
          <AppText
            variant="groupLabel"
            color={titleColor}
            numberOfLines={isLargeText ? 2 : getNameLineCount(title)}
          >
            {title}
          </AppText>
          {isLargeText && amount}
        </View>
        {count !== undefined && <Pill text={count.toLocaleString()} tint="teal" />}
        <View style={styles.spacer} />
        {!isLargeText && amount}
        <DisclosureIcon key={title} isCollapsed={isCollapsed} />
      </Touchable>
      {trailing}
    </View>
  );
}

/** Give it a key, so that a header recycled for another group does not animate. */
function DisclosureIcon({ isCollapsed }: { isCollapsed: boolean }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={{
        transform: [{ rotate: isCollapsed ? '-90deg' : '0deg' }],
        transitionProperty: 'transform',
        transitionDuration: isMotionReduced ? 0 : ROTATION_DURATION_MS,
      }}
    >
      <Icon name="chevron-down" size={22} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { flex: 1, gap: spacing.sm, minHeight: sizes.touchTarget },
  title: { flexShrink: 1 },
  spacer: { flex: 1 },
});
