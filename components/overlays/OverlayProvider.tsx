import { Fragment, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { OverlayContext, type Overlays } from '@/contexts/OverlayContext';

import { ActionList } from './ActionList';
import { ChoiceDialog } from './ChoiceDialog';
import { PromptDialog } from './PromptDialog';
import { Sheet } from './Sheet';

interface OpenOverlay {
  key: number;
  element: ReactNode;
}

/**
 * Draws sheets and dialogs above the app. They are ordinary views and not native modals, so a
 * system picker or another screen can open while one closes.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [openOverlays, setOpenOverlays] = useState<readonly OpenOverlay[]>([]);
  const nextKey = useRef(0);

  const overlays = useMemo<Overlays>(() => {
    const showOverlay: Overlays['showOverlay'] = (render) => {
      Keyboard.dismiss();
      const key = nextKey.current++;
      const close = () => setOpenOverlays((all) => all.filter((overlay) => overlay.key !== key));
      const element = render(close);
      setOpenOverlays((all) => [...all, { key, element }]);
    };
    const showSheet: Overlays['showSheet'] = (title, renderContent) =>
      showOverlay((close) => (
        <Sheet title={title} onClose={close}>
          {renderContent(close)}
        </Sheet>
      ));

    return {
      showOverlay,
      showSheet,
      showActionSheet: (title, actions) =>
        showSheet(title, (close) => <ActionList actions={actions} onClose={close} />),
      showPrompt: (options) =>
        showOverlay((close) => <PromptDialog {...options} onClose={close} />),
      showDialog: (options) =>
        new Promise((resolve) =>
          showOverlay((close) => (
            <ChoiceDialog
              {...options}
              onClose={(value) => {
                close();
                resolve(value);
              }}
            />
          )),
        ),
    };
  }, []);

  return (
    <OverlayContext value={overlays}>
      <View style={styles.content} collapsable={false} aria-hidden={openOverlays.length > 0}>
        {children}
      </View>
      {openOverlays.map(({ key, element }) => (
        <Fragment key={key}>{element}</Fragment>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
