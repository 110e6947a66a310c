import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

import { useCloudActions } from './useCloudActions';
import { useCloudStatus } from './useCloudStatus';

const APPEARANCES = {
  offline: { tint: 'yellow', icon: 'cloud-off-outline' },
  failed: { tint: 'red', icon: 'cloud-alert-outline' },
  saving: { tint: 'blue', icon: 'cloud-sync-outline' },
  scheduled: { tint: 'blue', icon: 'cloud-clock-outline' },
  needsDirectory: { tint: 'blue', icon: 'cloud-upload-outline' },
  needsTap: { tint: 'blue', icon: 'cloud-upload-outline' },
} as const;

/** What Cloud save has yet to save, with the one action that moves it on. */
export function PendingBanner() {
  const { t } = useTranslation();
  const cloud = useCloudStatus();
  const { saveNow, chooseDirectory, sharePendingLists } = useCloudActions();
  if (!cloud || cloud.status === 'saved') return null;

  const action = (
    {
      offline: undefined,
      saving: undefined,
      failed: { key: 'retry', run: saveNow },
      scheduled: { key: 'save', run: saveNow },
      needsDirectory: { key: 'choose', run: chooseDirectory },
      needsTap: { key: 'save', run: sharePendingLists },
    } as const
  )[cloud.status];

  return (
    <Banner
      {...APPEARANCES[cloud.status]}
      title={t('cloud.pendingTitle', { count: cloud.pendingCount })}
      message={t(`cloud.messages.${cloud.status}`)}
      action={
        action && {
          label: t(`cloud.actions.${action.key}`),
          accessibilityLabel: t(`cloud.actionLabels.${action.key}`),
          run: action.run,
        }
      }
    />
  );
}
