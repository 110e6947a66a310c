import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/contexts/StoreContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';
import { getCloudStore } from '@/stores/cloud/cloudStore';
import { createPendingListsCopy } from '@/stores/cloud/outgoingCopies';
import { chooseDriveDirectory, saveToDirectory } from '@/stores/cloud/saveToDirectory';

import { useCopySharing } from './useCopySharing';

export function useCloudActions() {
  const { t } = useTranslation();
  const store = useAppStore();
  const shareCopy = useCopySharing();

  const saveNow = () => void saveToDirectory(store, yieldToEventLoop);
  const chooseDirectory = useSingleFlight(async () => {
    if (await chooseDriveDirectory(store)) saveNow();
  });
  const sharePendingLists = useSingleFlight(async () => {
    const { record } = getCloudStore(store).getState();
    if (record) await shareCopy(t('cloud.progress'), createPendingListsCopy(store, record));
  });

  return { saveNow, chooseDirectory, sharePendingLists };
}
