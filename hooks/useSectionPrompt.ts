import { useTranslation } from 'react-i18next';

import { useOverlays, type PromptOptions } from '@/contexts/OverlayContext';
import { getNameError } from '@/lib/lists/names';

/** Returns a function that asks for the name of a new item section, or for a new `currentTitle`. */
export function useSectionPrompt() {
  const { t } = useTranslation();
  const { showPrompt } = useOverlays();

  return (submit: PromptOptions['submit'], currentTitle?: string) =>
    showPrompt({
      title: t(currentTitle ? 'listDetail.sections.rename' : 'listDetail.sections.new'),
      fieldLabel: t('listDetail.sections.name'),
      initialText: currentTitle,
      submitLabel: t(currentTitle ? 'common.rename' : 'listDetail.sections.add'),
      getError: (title) => getNameError(title, t),
      submit,
    });
}
