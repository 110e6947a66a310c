import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useOverlays } from '@/contexts/OverlayContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { spacing } from '@/lib/design/metrics';
import type { DockSide } from '@/lib/tablet/windowFrame';
import type { EditorHeaderProps } from '@/screens/itemEditor/ItemEditorForm';

const DOCK_SIDES = ['left', 'right'] as const;

interface WindowTitleBarProps extends EditorHeaderProps {
  listName?: string;
  /** Android's Back closes the active window. */
  isActive: boolean;
  dragGesture: PanGesture;
  /** The alternative to dragging. A window that fills the screen has none. */
  onDock?(side: DockSide): void;
}

export function WindowTitleBar(props: WindowTitleBarProps) {
  const { title, listName, isActive, dragGesture, onDock, onClose, children } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showActionSheet } = useOverlays();
  useHardwareBack(isActive, onClose);

  const showDockSides = () =>
    showActionSheet(
      t('tablet.window.move'),
      DOCK_SIDES.map((side) => ({
        key: side,
        label: t(`tablet.window.${side}`),
        icon: `dock-${side}`,
        run: () => onDock?.(side),
      })),
    );

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        collapsable={false}
        style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.hairline }]}
      >
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <View style={styles.titles}>
          {title ? (
            <AppText
              variant="cardTitle"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </AppText>
          ) : null}
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {listName}
          </AppText>
        </View>
        {onDock && (
          <IconButton icon="arrow-all" label={t('tablet.window.move')} onPress={showDockSides} />
        )}
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.md,
    padding: spacing.sm,
    paddingEnd: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  titles: { flex: 1 },
});
