import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/AddButton';
import { useOverlays } from '@/contexts/OverlayContext';

import { useCreateActions } from './useCreateActions';

/** The "+" of the Lists tab. */
export function CreateButton({ isInHeader }: { isInHeader?: boolean }) {
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();
  const { newListAction, typedListAction, newBundleAction } = useCreateActions();
  return (
    <AddButton
      label={t('lists.create.label')}
      isInHeader={isInHeader}
      onPress={() =>
        showActionSheet(t('lists.create.title'), [newListAction, typedListAction, newBundleAction])
      }
    />
  );
}
