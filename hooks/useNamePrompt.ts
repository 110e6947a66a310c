import { useFormatContext } from '@/contexts/FormatContext';
import { useOverlays, type PromptOptions } from '@/contexts/OverlayContext';
import { getNameError } from '@/lib/lists/names';

/** Returns a function that asks for the name of a section or a bundle, and validates it. */
export function useNamePrompt() {
  const { t } = useFormatContext();
  const { showPrompt } = useOverlays();
  return (options: Pick<PromptOptions, 'title' | 'initialText' | 'submit'>) =>
    showPrompt({
      fieldLabel: t('sections.nameLabel'),
      submitLabel: t(options.initialText === undefined ? 'sections.create' : 'common.save'),
      getError: (name) => getNameError(name, t),
      ...options,
    });
}
