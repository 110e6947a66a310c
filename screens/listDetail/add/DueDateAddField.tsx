import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useFormatContext } from '@/contexts/FormatContext';
import { joinTexts } from '@/lib/i18n/joinTexts';
import { formatTimeOfDate } from '@/lib/listTypes/rowDates';
import { extractDueDate } from '@/lib/today/extractDueDate';
import { formatAgendaDay } from '@/lib/today/formatAgendaDay';

import { AddField } from './AddField';
import type { ListAddFieldProps } from './ListAddField';
import { useAddFieldText } from './useAddFieldText';
import { useAddItems } from './useAddItems';

/** An add field that offers a date phrase in the text as the due date, on a removable chip. */
export function DueDateAddField({ list, onStartTyping, onAdded }: ListAddFieldProps) {
  const context = useFormatContext(list);
  const addItems = useAddItems(list.id, onAdded);
  const fieldText = useAddFieldText(list.id);
  const { text } = fieldText;
  const [isDateRemoved, setIsDateRemoved] = useState(false);
  if (isDateRemoved && text === '') setIsDateRemoved(false);

  const dueDate = isDateRemoved ? undefined : extractDueDate(text, context.now);
  const dateText =
    dueDate &&
    joinTexts(formatAgendaDay(dueDate.date, context), formatTimeOfDate(dueDate.date, context));

  // Pasted lines stay as they are, because the user has seen no chip for them.
  const toItemValues = (title: string) =>
    dueDate && title === text.trim() ? { ...dueDate, dateKind: 'due' as const } : { title };

  return (
    <>
      <AddField
        fieldText={fieldText}
        onStartTyping={onStartTyping}
        onSubmit={(lines) => addItems(lines.map(toItemValues))}
      />
      {dateText ? (
        <View style={styles.chipRow}>
          <Chip
            isRound
            icon="close-circle"
            text={context.t('today.dueOn', { date: dateText })}
            label={context.t('today.removeDate', { date: dateText })}
            onPress={() => setIsDateRemoved(true)}
          />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  chipRow: { flexDirection: 'row' },
});
