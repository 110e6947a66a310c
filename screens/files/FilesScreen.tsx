import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { IconButton } from '@/components/IconButton';
import { LoadingState } from '@/components/screen/LoadingState';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { useAppStore } from '@/contexts/StoreContext';
import { useFileImport } from '@/hooks/useFileImport';
import { useFileListing } from '@/hooks/useFileListing';
import { spacing } from '@/lib/design/metrics';
import { useBackupStatus } from '@/screens/backups/useBackupStatus';
import { MediaArea } from '@/screens/media/MediaArea';
import { refreshFileListing } from '@/stores/fileListings';

import { DocumentsArea } from './DocumentsArea';
import { SharedFilesArea } from './SharedFilesArea';

/** In the order of the chips. An id is the route's `area` parameter and the key of its label. */
const AREAS = [
  { id: 'documents', Area: DocumentsArea },
  { id: 'shared', Area: SharedFilesArea },
  { id: 'media', Area: MediaArea },
] as const;

export function FilesScreen() {
  const { t } = useTranslation();
  const store = useAppStore();
  const importFile = useFileImport();
  const backupStatus = useBackupStatus();
  const inbox = useFileListing('inbox');
  const waitingCount = inbox === 'unreadable' ? 0 : inbox?.length;
  const area = useSelectedArea(waitingCount);

  useFocusEffect(
    useCallback(() => {
      void refreshFileListing(store, 'inbox');
      void refreshFileListing(store, 'documents');
    }, [store]),
  );

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.files')} subtitle={backupStatus}>
        <IconButton
          icon="tray-arrow-down"
          label={t('files.importFile')}
          isRaised
          onPress={importFile}
        />
      </TabHeader>
      <View style={styles.chips}>
        <ChipGroup
          label={t('files.areaGroup')}
          isRound
          value={area?.id}
          onChange={(areaId) => router.setParams({ area: areaId })}
          options={AREAS.map(({ id }) => ({
            value: id,
            label:
              id === 'shared' && waitingCount
                ? t('files.areas.sharedWithCount', { count: waitingCount })
                : t(`files.areas.${id}`),
          }))}
        />
      </View>
      {area ? <area.Area /> : <LoadingState />}
    </Screen>
  );
}

/** Without a parameter, the tab opens on Shared Files if any are waiting, and then stays put. */
function useSelectedArea(waitingCount: number | undefined) {
  const parameters = useLocalSearchParams<{ area?: string }>();
  const [previousAreaId, setPreviousAreaId] = useState<string>();
  const defaultAreaId = waitingCount ? 'shared' : 'documents';
  const areaId =
    AREAS.find(({ id }) => id === parameters.area)?.id ??
    previousAreaId ??
    (waitingCount === undefined ? undefined : defaultAreaId);
  if (areaId !== previousAreaId) setPreviousAreaId(areaId);
  return AREAS.find(({ id }) => id === areaId);
}

const styles = StyleSheet.create({
  // At 320 points, the chips need the end gutter to fit one line.
  chips: { paddingStart: spacing.gutter },
});
