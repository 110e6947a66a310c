import type { TFunction } from 'i18next';

import type { MenuAction } from '@/contexts/OverlayContext';

/** The last action of a row's swipes and sheet. */
export function createDeleteAction(t: TFunction, run: () => void): MenuAction {
  return {
    key: 'delete',
    label: t('common.delete'),
    icon: 'trash-can-outline',
    swipeTint: 'red',
    isDestructive: true,
    run,
  };
}
