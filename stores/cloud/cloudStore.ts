import { EMPTY_CLOUD_RECORD, type CloudRecord } from '@/lib/cloud/cloudRecord';

import type { AppStore } from '../appStore';
import { createFeatureStoreGetter } from '../featureStore';

const STORAGE_KEY = 'cloudSave';

interface CloudState {
  /** Undefined until it has been loaded. */
  record?: CloudRecord;
  /** Of the automatic save to the drive directory. */
  activity: 'idle' | 'saving' | 'failed';
}

/** Its queue runs one save or change of the record at a time. */
export const getCloudStore = createFeatureStoreGetter<CloudState>({ activity: 'idle' });

export async function loadCloudRecord(store: AppStore): Promise<CloudRecord> {
  const cloudStore = getCloudStore(store);
  const loadedRecord = cloudStore.getState().record;
  if (loadedRecord) return loadedRecord;
  const storedRecord = await store.services.repository.readValue(STORAGE_KEY);
  const record = (storedRecord as CloudRecord | undefined) ?? EMPTY_CLOUD_RECORD;
  cloudStore.setState({ record });
  return record;
}

/** Stores the change and then publishes it. Call it only from a task of the cloud store's queue. */
export async function updateCloudRecord(
  store: AppStore,
  getChangedValues: (record: CloudRecord) => Partial<CloudRecord>,
): Promise<void> {
  const previousRecord = await loadCloudRecord(store);
  const record = { ...previousRecord, ...getChangedValues(previousRecord) };
  await store.services.repository.writeValue(STORAGE_KEY, record);
  getCloudStore(store).setState({ record });
}
