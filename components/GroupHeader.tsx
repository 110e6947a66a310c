import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/lib/design/metrics';
import type { ColorRole } from '@/lib/design/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Touchable } from './Touchable';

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
  const countText = count === undefined ? undefined : t('common.itemCount', { count });
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[title, countText, amountText].filter(Boolean).join(', ')}
        aria-expanded={!isCollapsed}
        onPress={() => onToggle()}
        onLongPress={onLongPress}
        style={[styles.row, styles.header]}
      >
        <AppText variant="groupLabel" color={titleColor} numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {count !== undefined && <Pill text={count.toLocaleString()} tint="teal" />}
        <View style={styles.spacer} />
        {amountText ? (
          <AppText variant="secondaryStrong" color="secondaryText">
            {amountText}
          </AppText>
        ) : null}
        <Icon name={isCollapsed ? 'chevron-right' : 'chevron-down'} size={22} />
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { flex: 1, gap: spacing.sm, minHeight: sizes.touchTarget },
  title: { flexShrink: 1 },
  spacer: { flex: 1 },
});
