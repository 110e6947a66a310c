import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useFormatContext } from '@/contexts/FormatContext';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import { useOverlays, type MenuAction } from '@/contexts/OverlayContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useRowSwipe } from '@/hooks/useRowSwipe';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_WIDTH = 68;

/** Spread these on the row's main pressable element. */
export interface RowActionProps {
  onLongPress(): void;
  accessibilityActions: { name: string; label: string }[];
  onAccessibilityAction(event: AccessibilityActionEvent): void;
}

interface SwipeableRowProps {
  /** The id of the row's subject. An open row closes when it is recycled for another. */
  subjectId: string;
  /** The title of the long-press sheet. */
  title: string;
  actions: readonly MenuAction[];
  borderRadius?: number;
  /** Must render an opaque background, because the buttons lie beneath it. */
  children(actionProps: RowActionProps): ReactNode;
}

/** Offers `actions` on both swipes, on long press and as screen reader actions. */
export function SwipeableRow({
  subjectId,
  title,
  actions,
  borderRadius,
  children,
}: SwipeableRowProps) {
  const { t } = useFormatContext();
  const { showActionSheet } = useOverlays();

  const showAllActions = () => showActionSheet(title, actions);
  const directActions = actions.filter((action) => action.swipeTint);
  const moreAction: MenuAction = {
    key: 'more',
    label: t('common.more'),
    icon: 'dots-horizontal',
    run: showAllActions,
  };
  const swipeActions = [
    ...directActions.filter((action) => !action.isDestructive),
    ...(directActions.length < actions.length ? [moreAction] : []),
    ...directActions.filter((action) => action.isDestructive),
  ];
  const panelWidth = swipeActions.length * BUTTON_WIDTH;
  const { gesture, rowStyle, uncoveredSide, close } = useRowSwipe(subjectId, panelWidth);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={[styles.frame, { borderRadius }]}>
        {uncoveredSide && (
          <View style={[styles.panel, { [uncoveredSide]: 0 }]}>
            {swipeActions.map((action) => (
              <SwipeButton
                key={action.key}
                action={action}
                onPress={() => {
                  close();
                  action.run();
                }}
              />
            ))}
          </View>
        )}
        <Animated.View style={rowStyle}>
          {children({
            onLongPress: showAllActions,
            accessibilityActions: actions.map(({ key, label }) => ({ name: key, label })),
            onAccessibilityAction: ({ nativeEvent }) =>
              actions.find(({ key }) => key === nativeEvent.actionName)?.run(),
          })}
          {uncoveredSide && (
            <Pressable
              role="button"
              aria-label={t('common.close')}
              onPress={close}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function SwipeButton({ action, onPress }: { action: MenuAction; onPress(): void }) {
  const { tints } = useTheme();
  // A label at a large text size would not fit the button, so a larger icon stands alone.
  const isLargeText = useIsLargeText();
  const tint = action.swipeTint ?? 'blue';
  return (
    <Touchable
      aria-label={action.label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: tints[tint].fill }]}
    >
      <Icon name={action.icon} tint={tint} size={isLargeText ? 32 : 20} />
      {!isLargeText && (
        <AppText variant="captionStrong" tint={tint} numberOfLines={1} adjustsFontSizeToFit>
          {action.label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  panel: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  button: { width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
