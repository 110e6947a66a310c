import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useFormatContext } from '@/contexts/FormatContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useIsSplitLayout } from '@/hooks/useIsSplitLayout';
import { useListTotals } from '@/hooks/useListData';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { List } from '@/lib/model/list';

import { useListMenuActions } from './useListMenuActions';

const ICON_TILE_SIZE = 38;
const SEPARATOR = ' · ';

interface ListHeaderProps {
  list: List;
  /** Without it the menu offers no selection. */
  onStartSelecting?(): void;
}

export const ListHeader = memo(function ListHeader({ list, onStartSelecting }: ListHeaderProps) {
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();
  const isSplit = useIsSplitLayout();
  const menuActions = useListMenuActions(list, onStartSelecting);

  return (
    <ScreenHeader
      title={list.name}
      hasBackButton={!isSplit}
      subtitle={<SummaryText list={list} />}
      leading={<IconTile icon={list.icon} tint={list.tint} size={ICON_TILE_SIZE} />}
    >
      <IconButton
        isRaised
        icon="dots-horizontal"
        label={t('listDetail.menu.open')}
        onPress={() => showActionSheet(list.name, menuActions)}
      />
    </ScreenHeader>
  );
});

function SummaryText({ list }: { list: List }) {
  const totals = useListTotals(list.id);
  const context = useFormatContext(list);
  const { text, alertText } = listTypes[list.type].summarize(totals, list, context);
  if (!alertText) return text;
  return (
    <>
      {text + SEPARATOR}
      <AppText variant="captionStrong" color="destructiveText">
        {alertText}
      </AppText>
    </>
  );
}
