import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/OverlayContext';

/** Returns a function that asks whether to discard an editor's changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  return async () => {
    const isConfirmed = await showDialog({
      title: t('drafts.confirmTitle'),
      message: t('drafts.confirmMessage'),
      buttons: [{ label: t('drafts.discardChanges'), value: true, isDestructive: true }],
      cancelLabel: t('drafts.keepEditing'),
    });
    return isConfirmed === true;
  };
}
