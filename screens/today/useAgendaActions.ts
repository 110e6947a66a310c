import { addDays } from 'date-fns/addDays';

import { useFormatContext } from '@/contexts/FormatContext';
import type { MenuAction } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useDatePicker } from '@/hooks/useDatePicker';
import { useNavigator } from '@/hooks/useNavigator';
import { getDay, toLocalDay } from '@/lib/dates/localDate';
import type { List } from '@/lib/model/list';
import type { DatedItem } from '@/lib/today/agendaItems';
import { deleteItems } from '@/stores/actions/items';
import { rescheduleItem } from '@/stores/actions/reschedule';

const DAY_SHORTCUTS = [
  { dayOffset: 0, labelKey: 'listTypes.row.today', icon: 'calendar-today', swipeTint: 'green' },
  { dayOffset: 1, labelKey: 'listTypes.row.tomorrow', icon: 'weather-sunny', swipeTint: 'yellow' },
  { dayOffset: 7, labelKey: 'today.nextWeek', icon: 'calendar-week', swipeTint: undefined },
] as const;

export function useAgendaActions(item: DatedItem, list: List): MenuAction[] {
  const { t, now } = useFormatContext();
  const store = useAppStore();
  const { pickDay } = useDatePicker();
  const { editItem, openList } = useNavigator();

  const shortcutActions = DAY_SHORTCUTS.flatMap(({ dayOffset, labelKey, ...appearance }) => {
    const day = toLocalDay(addDays(now, dayOffset));
    if (day === getDay(item.date)) return [];
    const run = () => void rescheduleItem(store, item, day);
    return { ...appearance, key: labelKey, label: t(labelKey), run };
  });

  async function rescheduleToPickedDay() {
    const date = await pickDay(item.date);
    if (date) await rescheduleItem(store, item, date);
  }

  return [
    ...shortcutActions,
    {
      key: 'pickDate',
      label: t('today.pickDate'),
      icon: 'calendar-edit-outline',
      swipeTint: 'teal',
      run: () => void rescheduleToPickedDay(),
    },
    { key: 'edit', label: t('common.edit'), icon: 'pencil-outline', run: () => editItem(item) },
    {
      key: 'openList',
      label: t('today.openList', { name: list.name }),
      icon: list.icon,
      run: () => openList(list.id, item.id),
    },
    {
      key: 'delete',
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      run: () => void deleteItems(store, list.id, [item.id]),
    },
  ];
}
