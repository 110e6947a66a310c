import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { FormatProvider } from '@/contexts/FormatContext';
import { LargeTextProvider } from '@/contexts/LargeTextContext';
import { useServices } from '@/contexts/ServicesContext';
import { StoreContext, useAppState } from '@/contexts/StoreContext';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { WatchSyncProvider } from '@/contexts/WatchSyncContext';
import { useAppFonts } from '@/hooks/useAppFonts';
import { i18n } from '@/locales/i18n';
import { startApp } from '@/stores/actions/startApp';
import { createAppStore } from '@/stores/appStore';

import { BackgroundTasks } from './BackgroundTasks';
import { Celebration } from './Celebration';
import { RecoveryScreen } from './RecoveryScreen';
import { RootStack } from './RootStack';

void preventAutoHideAsync();

export function RootLayout() {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    void startApp(store);
  }, [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <StoreContext value={store}>
            <ThemeProvider>
              <FormatProvider>
                <WatchSyncProvider>
                  <LargeTextProvider>
                    <OverlayProvider>
                      <RootContent />
                    </OverlayProvider>
                  </LargeTextProvider>
                </WatchSyncProvider>
              </FormatProvider>
            </ThemeProvider>
          </StoreContext>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootContent() {
  const { scheme } = useTheme();
  const status = useAppState((state) => state.status);
  const isLoaded = useAppFonts() && status !== 'loading';

  useEffect(() => {
    if (isLoaded) void hideAsync();
  }, [isLoaded]);

  if (!isLoaded) return null;
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {status === 'ready' ? <RootStack /> : <RecoveryScreen isNewer={status === 'newerDatabase'} />}
      {status === 'ready' && <BackgroundTasks />}
      <Celebration />
    </>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
