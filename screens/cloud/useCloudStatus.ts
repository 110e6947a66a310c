import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { findPendingLists } from '@/lib/cloud/cloudRecord';
import { getCloudStatus } from '@/lib/cloud/cloudStatus';
import { getCloudStore } from '@/stores/cloud/cloudStore';

export function useCloudRecord() {
  return useStore(getCloudStore(useAppStore()), (state) => state.record);
}

/** Undefined while Cloud save is off or its record is loading. */
export function useCloudStatus() {
  const store = useAppStore();
  const { record, activity } = useStore(getCloudStore(store));
  const isOnline = useIsOnline();
  const pendingCount = useAppState((state) =>
    record && state.settings.cloudSave ? findPendingLists(state, record).length : undefined,
  );
  if (pendingCount === undefined) return undefined;

  const status = getCloudStatus({
    pendingCount,
    isOnline,
    activity,
    canRememberDirectory: store.services.drive.canRememberDirectory,
    hasDirectory: record?.directory !== undefined,
  });
  return { status, pendingCount };
}

/** The value of a row that leads to Cloud save. */
export function useCloudSummary(): string {
  const { t } = useTranslation();
  const count = useCloudStatus()?.pendingCount;
  if (count === undefined) return t('cloud.off');
  return count > 0 ? t('cloud.waitingCount', { count }) : t('cloud.upToDate');
}
