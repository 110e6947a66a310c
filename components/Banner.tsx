import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/contexts/LargeTextContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { IconName } from '@/lib/design/iconName';
import { radii, sizes, spacing } from '@/lib/design/metrics';
import type { TintName } from '@/lib/design/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** In a narrow window, a longer message takes the full width, and the action moves below it. */
const MAX_NARROW_INLINE_MESSAGE_LENGTH = 50;

interface BannerAction {
  label: string;
  /** Replaces `label` for screen readers, to name what the action applies to. */
  accessibilityLabel?: string;
  run(): void;
}

interface BannerProps {
  /** A bold first line. */
  title?: string;
  message: string;
  tint?: TintName;
  icon?: IconName;
  action?: BannerAction;
}

/** A warning or a piece of information that stays in place while it holds. */
export function Banner({
  title,
  message,
  tint = 'yellow',
  icon = 'alert-outline',
  action,
}: BannerProps) {
  const { tints } = useTheme();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const isStacked = isLargeText || (isNarrow && message.length > MAX_NARROW_INLINE_MESSAGE_LENGTH);
  const button = action && <BannerButton action={action} tint={tint} />;
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: tints[tint].fill }]}>
      <Icon name={icon} tint={tint} size={20} />
      <View style={styles.message}>
        {title ? (
          <AppText variant="bodyStrong" tint={tint}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" tint={tint}>
          {message}
        </AppText>
        {isStacked && button && <View style={styles.stackedButton}>{button}</View>}
      </View>
      {!isStacked && button}
    </View>
  );
}

function BannerButton({ action, tint }: { action: BannerAction; tint: TintName }) {
  const { tints } = useTheme();
  return (
    <Touchable
      aria-label={action.accessibilityLabel ?? action.label}
      onPress={() => action.run()}
      style={styles.target}
    >
      <View style={[styles.button, { borderColor: tints[tint].text }]}>
        <AppText variant="secondaryStrong" tint={tint}>
          {action.label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  stackedButton: { alignItems: 'flex-start', marginTop: spacing.xs, marginBottom: -spacing.xs },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  button: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
