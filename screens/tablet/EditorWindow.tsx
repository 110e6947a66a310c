import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Screen } from '@/components/screen/Screen';
import { useTheme } from '@/contexts/ThemeContext';
import { useList } from '@/hooks/useListData';
import { radii } from '@/lib/design/metrics';
import { isSplitLayout } from '@/lib/tablet/splitLayout';
import { getWindowFrame, type WindowPosition } from '@/lib/tablet/windowFrame';
import { ItemEditorForm } from '@/screens/itemEditor/ItemEditorForm';
import {
  closeWindow,
  moveWindow,
  raiseWindow,
  type EditorWindowState,
  type EditorWindowStore,
} from '@/stores/editorWindows';

import { Pane } from './Pane';
import { useWindowDrag } from './useWindowDrag';
import { WindowTitleBar } from './WindowTitleBar';

const FULL_SCREEN_ORIGIN = { x: 0, y: 0 };
const ALL_EDGES = { top: true, right: true, bottom: true, left: true };

interface EditorWindowProps {
  store: EditorWindowStore;
  window: EditorWindowState;
  /** A hidden window stays mounted, and so keeps its form. */
  isVisible: boolean;
}

/** The Item Editor in a movable window, which fills the screen outside the split layout. */
export function EditorWindow({ store, window, isVisible }: EditorWindowProps) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const appSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const list = useList(window.listId);
  const isFront = useStore(store, (state) => state.frontKey === window.key);

  const bottom = Math.max(insets.bottom, keyboardHeight);
  const frame = isSplitLayout(appSize)
    ? getWindowFrame(window.position, appSize, { ...insets, bottom })
    : undefined;
  const isHidden = !isVisible || (!frame && !isFront);
  const moveTo = (position: WindowPosition) => moveWindow(store, window.key, position);
  const drag = useWindowDrag(frame ?? FULL_SCREEN_ORIGIN, frame?.limits, moveTo);

  useEffect(() => {
    if (!isVisible) Keyboard.dismiss();
  }, [isVisible]);

  function raiseOnTouch() {
    raiseWindow(store, window.key);
    // Declines the touch, so that it still reaches its target.
    return false;
  }

  const floatingStyle = frame && {
    width: frame.width,
    height: frame.height,
    borderColor: isFront ? colors.focus : colors.hairline,
    boxShadow: shadows.floating,
  };

  return (
    <Animated.View
      role="dialog"
      aria-label={t('tablet.window.label')}
      onStartShouldSetResponderCapture={raiseOnTouch}
      style={[
        frame ? [styles.floating, floatingStyle] : StyleSheet.absoluteFill,
        isFront && styles.front,
        isHidden && styles.hidden,
        drag.positionStyle,
      ]}
    >
      <View style={[styles.content, frame && styles.clipped]}>
        <Pane hasSnackbar={!frame && !isHidden} innerEdges={frame ? ALL_EDGES : {}}>
          <Screen>
            <ItemEditorForm
              listId={window.listId}
              itemId={window.itemId}
              position={window.itemPosition}
              onClose={() => closeWindow(store, window.key)}
              renderHeader={(headerProps) => (
                <WindowTitleBar
                  {...headerProps}
                  listName={list?.name}
                  isActive={isFront && isVisible}
                  dragGesture={drag.gesture}
                  onDock={frame && moveTo}
                />
              )}
            />
          </Screen>
        </Pane>
      </View>
    </Animated.View>
  );
}

const BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.sheet,
  },
  front: { zIndex: 1 },
  hidden: { display: 'none' },
  content: { flex: 1 },
  clipped: { overflow: 'hidden', borderRadius: radii.sheet - BORDER_WIDTH },
});
