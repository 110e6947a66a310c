import { StyleSheet, View } from 'react-native';

import { sand } from '@/lib/design/scales';
import { WatchApp } from '@/watch/screens/WatchApp';
import { createReplicaStore } from '@/watch/stores/replicaStore';
import { startWatchApp } from '@/watch/stores/startWatchApp';

import { acceptTabStream } from './tabStreams';

const shape =
  new URLSearchParams(window.location.search).get('shape') === 'square' ? 'square' : 'round';

const store = createReplicaStore({
  storage: {
    getItem: async (key) => localStorage.getItem(`watch:${key}`),
    setItem: async (key, value) => localStorage.setItem(`watch:${key}`, value),
  },
  haptics: { play: () => undefined },
  ensureLinkReady: async () => undefined,
  acceptStream: acceptTabStream,
});
void startWatchApp(store);

/** The watch app at `?device=watch`, in a bezel of the shape that `&shape=` names. */
export default function WatchPreviewRoot() {
  return (
    <View style={styles.page}>
      <View style={[styles.screen, styles[shape]]}>
        <WatchApp store={store} shape={shape} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: 'black' },
  screen: { overflow: 'hidden', boxShadow: `0 0 0 6px black, 0 0 0 10px ${sand[750]}` },
  // The sizes of the smallest round Wear OS screen and of a rectangular one, in dp.
  round: { width: 192, height: 192, borderRadius: 96 },
  square: { width: 180, height: 200, borderRadius: 20 },
});
