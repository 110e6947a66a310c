import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { NunitoSans_600SemiBold } from '@expo-google-fonts/nunito-sans/600SemiBold';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ThemeContext } from '@/contexts/ThemeContext';
import { fontFamilies } from '@/lib/design/typography';
import { watchTheme } from '@/lib/design/watchTheme';
import { applyChanges } from '@/lib/watch/replica';

import type { ReplicaStore } from '../stores/replicaStore';
import { startWatchApp } from '../stores/startWatchApp';
import { toggleWatchItem } from '../stores/toggleWatchItem';
import { ChecklistScreen } from './ChecklistScreen';
import { ChecklistsScreen } from './ChecklistsScreen';
import type { WatchShape } from './layout';
import { MessageScreen } from './MessageScreen';
import { getBluetoothWarning, getStatusText } from './statusText';
import { t } from './translation';

interface WatchAppProps {
  store: ReplicaStore;
  shape: WatchShape;
}

export function WatchApp(props: WatchAppProps) {
  const [areFontsLoaded, fontError] = useFonts({
    [fontFamilies.displaySemiBold]: Fredoka_600SemiBold,
    [fontFamilies.semiBold]: NunitoSans_600SemiBold,
    [fontFamilies.bold]: NunitoSans_700Bold,
  });
  return (
    <ThemeContext value={watchTheme}>
      <View style={styles.root}>
        {(areFontsLoaded || fontError) && <CurrentScreen {...props} />}
      </View>
    </ThemeContext>
  );
}

function CurrentScreen({ store, shape }: WatchAppProps) {
  const state = useStore(store);
  const [openListId, setOpenListId] = useState<string>();
  const openList = state.lists.find(({ listId }) => listId === openListId);

  if (state.status === 'loading') return null;
  if (state.status === 'unreadable') {
    const retry = { label: t('watchApp.tryAgain'), run: () => void startWatchApp(store) };
    return <MessageScreen title={t('watchApp.loadFailed')} action={retry} />;
  }
  if (state.hasSaveFailed) {
    const dismiss = {
      label: t('watchApp.dismiss'),
      run: () => store.setState({ hasSaveFailed: false }),
    };
    return <MessageScreen title={t('watchApp.saveFailed')} action={dismiss} />;
  }
  if (state.lists.length === 0) {
    const message = getBluetoothWarning(state) ?? t('watchApp.emptyMessage');
    return <MessageScreen title={t('watchApp.emptyTitle')} message={message} />;
  }
  if (openList) {
    return (
      <ChecklistScreen
        list={applyChanges(openList, state.changes)}
        shape={shape}
        statusText={getStatusText(state)}
        onToggle={(itemId) => void toggleWatchItem(store, openList.listId, itemId)}
        onBack={() => setOpenListId(undefined)}
      />
    );
  }
  return (
    <ChecklistsScreen
      lists={state.lists.map((list) => applyChanges(list, state.changes))}
      shape={shape}
      statusText={getStatusText(state)}
      onOpen={setOpenListId}
    />
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: watchTheme.colors.background },
});
