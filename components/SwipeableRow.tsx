import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useIsLargeText } from '@/contexts/LargeTextContext';
import { useOverlays, type MenuAction } from '@/contexts/OverlayContext';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_WIDTH = 68;
/** A swipe from the left edge belongs to the back gesture of iOS, which a row would take. */
const SWIPE_HIT_SLOP = { left: -20 };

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
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();
  const swipeable = useRef<SwipeableMethods>(null);
  // Mounting the buttons of every row slows scrolling, so they mount when a swipe starts.
  const [swipedId, setSwipedId] = useState<string>();
  const isSwiped = swipedId === subjectId;
  // Swipeable lays its invisible right panel over the left one, where on Android it takes the
  // touches. So the left buttons move above the Swipeable while they are open.
  const [isLeftPanelOpen, setIsLeftPanelOpen] = useState(false);

  useLayoutEffect(() => {
    if (swipedId !== undefined && !isSwiped) swipeable.current?.reset();
  }, [swipedId, isSwiped]);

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

  const renderButtons = (isMounted: boolean) => (
    <View style={[styles.buttons, { width: swipeActions.length * BUTTON_WIDTH }]}>
      {isMounted &&
        swipeActions.map((action) => (
          <SwipeButton
            key={action.key}
            action={action}
            onPress={() => {
              swipeable.current?.close();
              action.run();
            }}
          />
        ))}
    </View>
  );

  const renderPanel = () => renderButtons(isSwiped && !isLeftPanelOpen);

  return (
    <View>
      <Swipeable
        ref={swipeable}
        hitSlop={SWIPE_HIT_SLOP}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={renderPanel}
        renderRightActions={renderPanel}
        onSwipeableOpenStartDrag={() => {
          setSwipedId(subjectId);
          setIsLeftPanelOpen(false);
        }}
        onSwipeableWillOpen={(direction) => setIsLeftPanelOpen(direction === SwipeDirection.RIGHT)}
        onSwipeableCloseStartDrag={() => setIsLeftPanelOpen(false)}
        onSwipeableWillClose={() => setIsLeftPanelOpen(false)}
        onSwipeableClose={() => setSwipedId(undefined)}
        containerStyle={{ borderRadius }}
      >
        {children({
          onLongPress: showAllActions,
          accessibilityActions: actions.map(({ key, label }) => ({ name: key, label })),
          onAccessibilityAction: ({ nativeEvent }) =>
            actions.find(({ key }) => key === nativeEvent.actionName)?.run(),
        })}
      </Swipeable>
      {isSwiped && isLeftPanelOpen && (
        <View
          style={[
            styles.leftPanel,
            { borderTopLeftRadius: borderRadius, borderBottomLeftRadius: borderRadius },
          ]}
        >
          {renderButtons(true)}
        </View>
      )}
    </View>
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
  leftPanel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  buttons: { flexDirection: 'row' },
  button: { width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
