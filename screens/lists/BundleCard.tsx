import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { useBundleActions } from '@/hooks/useBundleActions';
import { useNavigator } from '@/hooks/useNavigator';
import { BUNDLE_ICON, BUNDLE_TINT } from '@/lib/bundles/bundleAppearance';
import type { Bundle } from '@/lib/model/bundle';

import { EntryCard } from './EntryCard';

interface BundleCardProps {
  bundle: Bundle;
  listCount: number;
  query?: string;
}

export const BundleCard = memo(function BundleCard({ bundle, listCount, query }: BundleCardProps) {
  const { t } = useTranslation();
  const { openBundle } = useNavigator();
  const actions = useBundleActions(bundle);
  return (
    <EntryCard
      id={bundle.id}
      name={bundle.name}
      icon={BUNDLE_ICON}
      tint={BUNDLE_TINT}
      summary={{ text: t('lists.bundle.summary', { count: listCount }) }}
      trailing={<Icon name="chevron-right" size={22} />}
      actions={actions}
      query={query}
      onPress={() => openBundle(bundle.id)}
    />
  );
});
