import { useMemo } from 'react';

import { DatePickerOverlay } from '@/components/overlays/DatePickerOverlay';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import {
  getDay,
  getTime,
  setTime,
  timeToDate,
  toDate,
  toLocalDateTime,
  toLocalDay,
} from '@/lib/dates/localDate';
import type { LocalDate } from '@/lib/model/values';

const DEFAULT_TIME = '09:00';

/** Both methods resolve to undefined if the user cancels. */
export interface DatePrompts {
  /** Asks for a day, starting at `current` or today. The result keeps the time of `current`. */
  pickDay(current?: LocalDate): Promise<LocalDate | undefined>;
  /** Asks for a time. The result keeps the day of `current`. */
  pickTime(current: LocalDate): Promise<LocalDate | undefined>;
}

export function useDatePicker(): DatePrompts {
  const { showOverlay } = useOverlays();
  const { getNow } = useServices();

  return useMemo<DatePrompts>(() => {
    function showPicker(mode: 'date' | 'time', initialValue: Date) {
      return new Promise<Date | undefined>((resolve) =>
        showOverlay((close) => (
          <DatePickerOverlay
            mode={mode}
            initialValue={initialValue}
            onClose={(value) => {
              close();
              resolve(value);
            }}
          />
        )),
      );
    }

    return {
      async pickDay(current = toLocalDay(getNow())) {
        const date = await showPicker('date', toDate(getDay(current)));
        return date && setTime(toLocalDay(date), getTime(current));
      },
      async pickTime(current) {
        const date = await showPicker('time', timeToDate(getTime(current) ?? DEFAULT_TIME));
        return date && setTime(current, getTime(toLocalDateTime(date)));
      },
    };
  }, [showOverlay, getNow]);
}
