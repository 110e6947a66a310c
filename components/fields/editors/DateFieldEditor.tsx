import { View } from 'react-native';

import { Hairline } from '@/components/form/Hairline';
import { useDatePicker } from '@/hooks/useDatePicker';
import { formatDay, formatFullDay, formatTime } from '@/lib/dates/formatDate';
import { getDay, getTime, isLocalDate } from '@/lib/dates/localDate';
import { getFieldLabel } from '@/lib/fields/fieldAccess';
import type { LocalDate } from '@/lib/model/values';

import type { FieldEditorProps } from '../fieldEditorProps';
import { PickerRow } from '../PickerRow';

export function DateFieldEditor({ field, context, text, error, onChange }: FieldEditorProps) {
  const { t } = context;
  const { pickDay, pickTime } = useDatePicker();
  const date = isLocalDate(text) ? text : undefined;
  const time = date && getTime(date);

  async function applyPick(pick: Promise<LocalDate | undefined>) {
    const pickedDate = await pick;
    if (pickedDate) onChange(pickedDate);
  }

  return (
    <View>
      <PickerRow
        label={getFieldLabel(field, context)}
        valueText={date && (field.isDayOnly ? formatFullDay(date) : formatDay(date, context))}
        placeholder={t('fields.placeholders.date')}
        error={error}
        onPress={() => void applyPick(pickDay(date))}
        onClear={() => onChange('')}
      />
      {date && !field.isDayOnly ? (
        <>
          <Hairline />
          <PickerRow
            label={t('fields.labels.time')}
            valueText={time && formatTime(time, context)}
            placeholder={t('fields.placeholders.time')}
            onPress={() => void applyPick(pickTime(date))}
            onClear={() => onChange(getDay(date))}
          />
        </>
      ) : null}
    </View>
  );
}
