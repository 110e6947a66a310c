import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';

/** Returns a function that asks whether to discard an editor's changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('drafts.confirmTitle'),
      message: t('drafts.confirmMessage'),
      confirmLabel: t('drafts.discardChanges'),
      cancelLabel: t('drafts.keepEditing'),
    });
}
