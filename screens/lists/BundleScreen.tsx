import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/AddButton';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { EmptyState } from '@/components/screen/EmptyState';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useOverlays, type MenuAction } from '@/contexts/OverlayContext';
import { useAppState } from '@/contexts/StoreContext';
import { useBundleActions } from '@/hooks/useBundleActions';
import { useIsSplitLayout } from '@/hooks/useIsSplitLayout';
import { useNavigator } from '@/hooks/useNavigator';
import { BUNDLE_ICON, BUNDLE_TINT } from '@/lib/bundles/bundleAppearance';
import { buildListsTabRows } from '@/lib/lists/listsTabRows';
import type { Bundle } from '@/lib/model/bundle';
import { NoListOpenScreen } from '@/screens/tablet/NoListOpenScreen';

import { BundleListPicker } from './BundleListPicker';
import { CardList } from './CardList';
import { ReorderList } from './ReorderList';
import { useCreateActions } from './useCreateActions';
import { useListsTabData } from './useListsTabData';
import { useReorderMode } from './useReorderMode';

export function BundleScreen() {
  const { bundleId } = useLocalSearchParams<{ bundleId: string }>();
  const bundle = useAppState((state) => state.bundles.get(bundleId));
  const isSplit = useIsSplitLayout();
  if (!bundle) return <NotFoundScreen subject="bundle" />;
  // In the split layout the sidebar shows the bundle.
  return isSplit ? <NoListOpenScreen /> : <BundleContent bundle={bundle} />;
}

interface BundleContentProps {
  bundle: Bundle;
  /** Marks the list that is open beside the sidebar. */
  selectedListId?: string;
}

export function BundleContent({ bundle, selectedListId }: BundleContentProps) {
  const { t } = useTranslation();
  const { showActionSheet, showOverlay } = useOverlays();
  const { goBack } = useNavigator();
  const isSidebar = useIsSplitLayout();
  const bundleId = bundle.id;
  const bundleActions = useBundleActions(bundle, goBack);
  const { newListAction, typedListAction } = useCreateActions({ bundleId });
  const { isReordering, reorderAction, stopReordering } = useReorderMode();
  const data = useListsTabData();
  const rows = useMemo(() => buildListsTabRows(data, { bundleId }), [data, bundleId]);

  const hasOtherLists = data.lists.size > rows.length;
  const addExistingAction: MenuAction = {
    key: 'addExisting',
    label: t('lists.bundle.addExisting'),
    icon: 'playlist-plus',
    run: () => showOverlay((close) => <BundleListPicker bundleId={bundleId} onClose={close} />),
  };
  const addActions = [
    newListAction,
    typedListAction,
    ...(hasOtherLists ? [addExistingAction] : []),
  ];
  const menuActions = [...(rows.length > 1 ? [reorderAction] : []), ...bundleActions];

  function renderBody() {
    if (isReordering) return <ReorderList bundleId={bundleId} />;
    if (rows.length > 0) return <CardList rows={rows} selectedListId={selectedListId} />;
    return (
      <EmptyState
        isAboveAddButton
        scene="emptyBundle"
        title={t('lists.bundle.emptyTitle')}
        message={t('lists.bundle.emptyMessage')}
      >
        {hasOtherLists && (
          <Button
            variant="link"
            icon={addExistingAction.icon}
            label={addExistingAction.label}
            onPress={addExistingAction.run}
          />
        )}
      </EmptyState>
    );
  }

  const addButton = !isReordering && (
    <AddButton
      label={t('lists.bundle.add')}
      isInHeader={isSidebar}
      onPress={() => showActionSheet(t('lists.bundle.add'), addActions)}
    />
  );

  return (
    <Screen floatingButton={!isSidebar && addButton}>
      <ScreenHeader
        title={bundle.name}
        subtitle={t('lists.bundle.summary', { count: rows.length })}
        leading={!isSidebar && <IconTile icon={BUNDLE_ICON} tint={BUNDLE_TINT} size={36} />}
      >
        {isSidebar && addButton}
        {isReordering ? (
          <Button isRound label={t('common.done')} onPress={stopReordering} />
        ) : (
          <IconButton
            isRaised
            icon="dots-horizontal"
            label={t('common.moreActions')}
            onPress={() => showActionSheet(bundle.name, menuActions)}
          />
        )}
      </ScreenHeader>
      {renderBody()}
    </Screen>
  );
}
