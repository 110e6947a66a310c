import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { maxFontScales } from '@/lib/design/typography';
import { getNameLineCount } from '@/lib/design/getNameLineCount';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useNavigator } from '@/hooks/useNavigator';
import { spacing } from '@/lib/design/metrics';

/** In a narrower window, in points at normal text size, the title needs the space of `leading`. */
const MIN_LEADING_WINDOW_WIDTH = 350;
/** A longer title is set smaller, so that more of it fits. */
const MAX_HEADING_LENGTH = 20;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  /** Shown between the back button and the title, if there is room. */
  leading?: ReactNode;
  /** Replaces the back button with a close button, as in an editor. */
  onClose?(): void;
  /** False for a screen that the sidebar selects. */
  hasBackButton?: boolean;
  /** Buttons at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  onClose,
  hasBackButton = true,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {onClose ? (
        <IconButton isRaised icon="close" label={t('common.close')} onPress={onClose} />
      ) : (
        hasBackButton && (
          <IconButton isRaised icon="chevron-left" label={t('common.back')} onPress={goBack} />
        )
      )}
      {width / fontScale >= MIN_LEADING_WINDOW_WIDTH && leading}
      <View style={styles.titles}>
        {title ? (
          <AppText
            variant={title.length > MAX_HEADING_LENGTH ? 'cardTitle' : 'heading'}
            maxFontSizeMultiplier={maxFontScales.heading}
            role="heading"
            numberOfLines={getNameLineCount(title)}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText
            variant={title ? 'caption' : 'secondary'}
            color="secondaryText"
            numberOfLines={typeof subtitle === 'string' ? getNameLineCount(subtitle) : 2}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
});
