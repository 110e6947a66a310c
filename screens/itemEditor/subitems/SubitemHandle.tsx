import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/Icon';
import { useOverlays, type MenuAction } from '@/contexts/OverlayContext';
import { sizes } from '@/lib/design/metrics';

import type { SubitemDrag } from './useSubitemDrag';

/** Less than a scroll view needs, so that the handle wins the gesture. */
const DRAG_START_DISTANCE = 4;

interface SubitemHandleProps {
  name: string;
  index: number;
  rowCount: number;
  drag: SubitemDrag;
  onMove(targetIndex: number): void;
}

/** Dragging moves the row. A tap offers the same moves, for long groups and for screen readers. */
export function SubitemHandle({ name, index, rowCount, drag, onMove }: SubitemHandleProps) {
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();

  function showMoves() {
    const moves = [
      { key: 'top', icon: 'arrow-collapse-up', targetIndex: 0 },
      { key: 'up', icon: 'arrow-up', targetIndex: Math.max(index - 1, 0) },
      { key: 'down', icon: 'arrow-down', targetIndex: Math.min(index + 1, rowCount - 1) },
      { key: 'bottom', icon: 'arrow-collapse-down', targetIndex: rowCount - 1 },
    ] as const;
    const actions = moves
      .filter(({ targetIndex }) => targetIndex !== index)
      .map(({ key, icon, targetIndex }): MenuAction => ({
        key,
        icon,
        label: t(`itemEditor.subitems.moves.${key}`),
        run: () => onMove(targetIndex),
      }));
    showActionSheet(name, actions);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_START_DISTANCE)
    .onStart(() => drag.start(index))
    .onUpdate(({ translationY }) => drag.update(index, translationY))
    .onEnd(({ translationY }, isSuccess) => {
      if (isSuccess) drag.drop(index, translationY);
    })
    .onFinalize(() => drag.reset());
  const tap = Gesture.Tap().runOnJS(true).onStart(showMoves);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="button"
        aria-label={t('itemEditor.subitems.move', { name })}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={showMoves}
        style={styles.handle}
      >
        <Icon name="drag-horizontal-variant" size={22} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
