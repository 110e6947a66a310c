import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { FormScrollView } from '@/components/form/FormScrollView';
import { HelpLink } from '@/components/HelpLink';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useFormatContext } from '@/contexts/FormatContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/contexts/StoreContext';
import { formatMoment } from '@/lib/backups/formatMoment';
import { findPendingLists, type CloudRecord } from '@/lib/cloud/cloudRecord';
import { spacing } from '@/lib/design/metrics';
import { FileLists } from '@/screens/files/FilePreviewBody';

import { CloudSaveSwitch } from './CloudSaveSwitch';
import { PendingBanner } from './PendingBanner';
import { useCloudActions } from './useCloudActions';
import { useCloudRecord, useCloudStatus } from './useCloudStatus';

export function CloudSaveScreen() {
  const { t } = useTranslation();
  const { canRememberDirectory } = useServices().drive;
  const record = useCloudRecord();
  const status = useCloudStatus()?.status;
  const { chooseDirectory, sharePendingLists } = useCloudActions();
  const directoryName = record?.directory
    ? (record.directory.name ?? t('cloud.unnamedDirectory'))
    : t('cloud.noDirectory');

  return (
    <Screen>
      <ScreenHeader title={t('cloud.title')} />
      <FormScrollView>
        {status === 'saved' ? <SavedBanner /> : <PendingBanner />}
        <FormGroup
          footnote={t(canRememberDirectory ? 'cloud.directoryFootnote' : 'cloud.shareFootnote')}
        >
          <CloudSaveSwitch />
          {status && canRememberDirectory && (
            <ButtonRow
              icon="folder-outline"
              label={t('cloud.directory')}
              value={directoryName}
              onPress={chooseDirectory}
            />
          )}
          {(status === 'needsDirectory' || status === 'failed') && (
            <ButtonRow
              icon="export-variant"
              label={t('cloud.share')}
              detail={t('cloud.shareDetail')}
              onPress={sharePendingLists}
            />
          )}
        </FormGroup>
        {record && status && status !== 'saved' && <PendingLists record={record} />}
        <HelpLink topicId="backups" />
      </FormScrollView>
    </Screen>
  );
}

function SavedBanner() {
  const context = useFormatContext();
  const { t } = context;
  const savedAt = useCloudRecord()?.listsSavedAt;
  return (
    <Banner
      tint="green"
      icon="cloud-check-outline"
      title={t('cloud.savedTitle')}
      message={
        savedAt
          ? t('cloud.lastSaved', { moment: formatMoment(savedAt, context) })
          : t('cloud.neverSaved')
      }
    />
  );
}

function PendingLists({ record }: { record: CloudRecord }) {
  const { t } = useTranslation();
  const lists = useAppState(useShallow((state) => findPendingLists(state, record)));
  const totalsByListId = useAppState((state) => state.totalsByListId);
  return (
    <FormGroup title={t('cloud.pendingGroup')}>
      <View style={styles.lists}>
        <FileLists
          lists={lists.map((list) => ({
            list,
            itemCount: totalsByListId.get(list.id)?.itemCount ?? 0,
          }))}
        />
      </View>
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  lists: { padding: spacing.lg, paddingLeft: spacing.sm },
});
