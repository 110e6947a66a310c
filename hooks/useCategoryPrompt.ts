import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/OverlayContext';
import { findCategory } from '@/lib/lists/categories';
import { getNameError } from '@/lib/lists/names';
import type { List } from '@/lib/model/list';

/** Returns a function that asks for a category's name. It does not change `list`. */
export function useCategoryPrompt(list: List, onSubmit: (category: string) => void) {
  const { t } = useTranslation();
  const { showPrompt } = useOverlays();
  return () =>
    showPrompt({
      title: t('itemEditor.category.createTitle'),
      fieldLabel: t('itemEditor.category.name'),
      submitLabel: t('itemEditor.category.add'),
      getError: (name) =>
        name.includes(',') ? t('itemEditor.category.hasComma') : getNameError(name, t),
      async submit(name) {
        onSubmit(findCategory(list.categories, name) ?? name);
        return true;
      },
    });
}
