import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipStrip } from '@/components/fields/ChipStrip';
import { Hairline } from '@/components/form/Hairline';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import type { ItemFormValues } from '@/lib/itemForm/itemFormValues';
import { listTypes } from '@/lib/listTypes/listTypes';
import { DATE_KINDS } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import { ItemFieldRow } from './ItemFieldRow';
import { ReminderRow, RepeatRow } from './ScheduleRows';

/** The item's own date, and the options that exist once it is set. */
export function TaggedDateRows({ list, field }: { list: List; field: FieldDefinition }) {
  const { t } = useTranslation();
  const date = useWatch<ItemFormValues, 'texts.date'>({ name: 'texts.date' });
  const {
    field: { value: dateKind, onChange },
  } = useController<ItemFormValues, 'dateKind'>({ name: 'dateKind' });
  const isTagged = Boolean(date) && !listTypes[list.type].hasLogDates;

  return (
    <View>
      <ItemFieldRow list={list} field={field} />
      {isTagged && (
        <>
          <ChipStrip
            label={t('itemEditor.dateKind')}
            options={DATE_KINDS.map((value) => ({ value, label: t(`fields.dateKinds.${value}`) }))}
            value={dateKind ?? undefined}
            onChange={onChange}
          />
          {dateKind && (
            <>
              <Hairline />
              <ReminderRow date={date} />
              <Hairline />
              <RepeatRow date={date} />
            </>
          )}
        </>
      )}
    </View>
  );
}
