import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

/** Tells the user that an editor opened with unsaved changes from an earlier visit. */
export function DraftBanner({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="history"
      tint="teal"
      message={t('drafts.restored')}
      action={{
        label: t('drafts.discard'),
        accessibilityLabel: t('drafts.discardRestored'),
        run: onDiscard,
      }}
    />
  );
}
