import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { useManualItems } from '@/hooks/useListData';
import { getOwnedSections } from '@/lib/changes/operationContext';
import { roundCoordinate } from '@/lib/geo/fix';
import { formatItemLabel } from '@/lib/items/itemLabel';
import type { Pin } from '@/lib/map/pins';
import { projectCoordinate } from '@/lib/map/projection';
import { listWaypoints, type EditedWaypoint } from '@/lib/map/waypoints';
import type { Coordinate } from '@/lib/model/values';
import { dismissNotice, showNotice } from '@/stores/actions/notices';
import { moveWaypoint } from '@/stores/actions/waypoints';
import type { Notice } from '@/stores/appStore';

export interface MapEditorLink extends EditedWaypoint {
  /** Writes `coordinate` into the editor's form, and returns the function that reverts it. */
  writeCoordinate(coordinate: Coordinate): () => void;
}

/** The list's waypoints and pins. Moving the edited one changes its form, and not the database. */
export function useWaypoints(listId: string, editor: MapEditorLink | undefined) {
  const { t } = useTranslation();
  const store = useAppStore();
  const items = useManualItems(listId);
  const sections = useAppState((state) => state.sections);
  const [editedCoordinate, setEditedCoordinate] = useState(editor?.item.coordinate);
  const formUndoNotice = useRef<Notice>(undefined);

  const waypoints = useMemo(
    () =>
      listWaypoints(
        items,
        getOwnedSections(sections, listId),
        editor && { ...editor, item: { ...editor.item, coordinate: editedCoordinate } },
      ),
    [items, sections, listId, editor, editedCoordinate],
  );

  const pins = useMemo(
    () =>
      waypoints.flatMap(({ item, number }): Pin | [] => {
        const { id, coordinate } = item;
        if (!coordinate) return [];
        const name = formatItemLabel(item, t);
        const label = t('map.pinLabel', { number, name });
        return { id, number, label, coordinate, point: projectCoordinate(coordinate) };
      }),
    [waypoints, t],
  );

  // The form may be saved and gone soon after the page closes, so its Undo ends with the page.
  useEffect(
    () => () => formUndoNotice.current && dismissNotice(store, formUndoNotice.current),
    [store],
  );

  const moveWaypointTo = useCallback(
    async (itemId: string, exactCoordinate: Coordinate) => {
      const item = waypoints.find((waypoint) => waypoint.item.id === itemId)?.item;
      if (!item) return;
      const coordinate = roundCoordinate(exactCoordinate);
      const name = formatItemLabel(item, t);
      const message = t(item.coordinate ? 'map.pinMoved' : 'map.pinPlaced', { name });
      store.services.haptics.play('drag');

      if (itemId !== editor?.item.id) {
        await moveWaypoint(store, item, coordinate, message);
        return;
      }
      const revertForm = editor.writeCoordinate(coordinate);
      setEditedCoordinate(coordinate);
      const undoMove = () => {
        revertForm();
        setEditedCoordinate(item.coordinate);
      };
      formUndoNotice.current = { message, action: { label: t('common.undo'), run: undoMove } };
      showNotice(store, formUndoNotice.current);
    },
    [waypoints, editor, store, t],
  );

  return { waypoints, pins, moveWaypointTo };
}
