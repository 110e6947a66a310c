import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/contexts/OverlayContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';

export interface ReorderMode {
  isReordering: boolean;
  /** The menu entry that starts the mode. */
  reorderAction: MenuAction;
  stopReordering(): void;
}

export function useReorderMode(): ReorderMode {
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);
  const stopReordering = () => setIsReordering(false);
  useHardwareBack(useIsFocused() && isReordering, stopReordering);

  const reorderAction: MenuAction = {
    key: 'reorder',
    label: t('lists.reorder.action'),
    icon: 'swap-vertical',
    run: () => setIsReordering(true),
  };
  return { isReordering, reorderAction, stopReordering };
}
