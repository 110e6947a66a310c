import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { fontFamilies } from '@/lib/design/typography';
import type { DatePicker, DatePickerProps } from '@/services/datePicker/datePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function BrowserPicker({ mode, value, theme, onChange }: DatePickerProps) {
  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Day' : 'Time of day'}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={(event) => {
        const date = parse(event.target.value, INPUT_FORMATS[mode], value);
        if (isValid(date)) onChange(date);
      }}
      style={{
        padding: 16,
        border: 'none',
        borderRadius: 12,
        font: `20px ${fontFamilies.semiBold}`,
        color: theme.colors.text,
        background: theme.colors.mutedFill,
        colorScheme: theme.scheme,
      }}
    />
  );
}

/** The native picker renders nothing in a browser, so the preview uses the browser's own. */
export const previewDatePicker: DatePicker = { isSystemDialog: false, Picker: BrowserPicker };
