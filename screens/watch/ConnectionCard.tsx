import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Pill } from '@/components/Pill';
import { useWatchSync } from '@/contexts/WatchSyncContext';
import { spacing } from '@/lib/design/metrics';
import { formatLinkFailure, syncWatchNow } from '@/stores/actions/watch';

export function ConnectionCard({ onPickWatch }: { onPickWatch(): void }) {
  const { t } = useTranslation();
  const sync = useWatchSync();
  const { device, isConnected, failure } = useStore(sync);
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncNow() {
    setIsSyncing(true);
    await syncWatchNow(sync);
    setIsSyncing(false);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon="watch" tint="purple" size={56} />
        <View style={styles.text}>
          <AppText variant="cardTitle">{device?.name ?? t('watch.intro.title')}</AppText>
          <Pill
            text={t(isConnected ? 'watch.connection.connected' : 'watch.connection.disconnected')}
            tint={isConnected ? 'green' : 'yellow'}
            icon={isConnected ? 'bluetooth-connect' : 'bluetooth-off'}
          />
        </View>
      </View>
      {failure && <Banner message={formatLinkFailure(failure)} />}
      {device ? (
        <Button
          label={t(isSyncing ? 'watch.connection.syncing' : 'watch.connection.syncNow')}
          icon="sync"
          disabled={isSyncing}
          onPress={() => void syncNow()}
        />
      ) : (
        <>
          <AppText color="secondaryText">{t('watch.intro.message')}</AppText>
          <Button label={t('watch.intro.choose')} icon="watch" onPress={onPickWatch} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
