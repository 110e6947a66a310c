import { useMemo } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { RowInput } from '@/components/fields/RowInput';
import { FormRow } from '@/components/form/FormRow';
import { IconButton } from '@/components/IconButton';
import { useFormatContext } from '@/contexts/FormatContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useStoredItems } from '@/hooks/useStoredItems';
import { spacing } from '@/lib/design/metrics';
import type { FieldKindId } from '@/lib/fields/fieldDefinition';
import { FIELD_KIND_ICONS } from '@/lib/fields/fieldKindIcons';
import { COLUMN_KINDS, findUnconvertibleTexts, getColumnNameError } from '@/lib/lists/columns';
import type { ListFormValues } from '@/lib/lists/listForm';
import { truncateText } from '@/lib/lists/names';
import type { DataColumn, List } from '@/lib/model/list';

const MAX_EXAMPLE_LENGTH = 30;

interface ColumnRowProps {
  index: number;
  column: DataColumn;
  storedList?: List;
  onRemove(): void;
}

export function ColumnRow({ index, column, storedList, onRemove }: ColumnRowProps) {
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();
  const { control, setValue } = useFormContext<ListFormValues>();
  const {
    field: { ref: inputRef, value: name, onChange },
    fieldState,
  } = useController({
    control,
    name: `columns.${index}.name`,
    rules: {
      validate: (text, { columns }) => getColumnNameError(text, columns.slice(0, index), t),
    },
  });
  const number = index + 1;
  const kindName = t(`listEditor.columns.kinds.${column.kind}`);
  const storedColumn = storedList?.columns.find(({ id }) => id === column.id);

  const pickKind = () =>
    showActionSheet(
      t('listEditor.columns.kindTitle'),
      COLUMN_KINDS.map((kind) => ({
        key: kind,
        label: t(`listEditor.columns.kinds.${kind}`),
        icon: FIELD_KIND_ICONS[kind],
        isSelected: kind === column.kind,
        run: () => setValue(`columns.${index}.kind`, kind),
      })),
    );

  return (
    <View>
      <FormRow error={fieldState.error?.message}>
        <RowInput
          ref={inputRef}
          aria-label={t('listEditor.columns.name', { number })}
          placeholder={t('listEditor.columns.namePlaceholder')}
          value={name}
          onChangeText={onChange}
        />
        <View style={styles.controls}>
          <Chip
            label={t('listEditor.columns.kindLabel', { number, kind: kindName })}
            text={kindName}
            icon={FIELD_KIND_ICONS[column.kind]}
            onPress={pickKind}
          />
          <IconButton
            icon="minus-circle-outline"
            label={t('listEditor.columns.removeLabel', { number })}
            onPress={onRemove}
          />
        </View>
      </FormRow>
      {storedList && storedColumn && storedColumn.kind !== column.kind && (
        <ConversionWarning storedList={storedList} storedColumn={storedColumn} kind={column.kind} />
      )}
    </View>
  );
}

interface ConversionWarningProps {
  storedList: List;
  storedColumn: DataColumn;
  kind: FieldKindId;
}

/** Says, before saving, which values of the column cannot become `kind`. */
function ConversionWarning({ storedList, storedColumn, kind }: ConversionWarningProps) {
  const context = useFormatContext(storedList);
  const { t } = context;
  const items = useStoredItems(storedList.id);
  const texts = useMemo(
    () => items && findUnconvertibleTexts(items, storedColumn, { ...storedColumn, kind }, context),
    [items, storedColumn, kind, context],
  );
  if (texts?.length === 0) return null;

  const kindName = t(`listEditor.columns.kinds.${kind}`);
  const message = texts
    ? t('listEditor.columns.unconvertible', {
        count: texts.length,
        example: truncateText(texts[0] ?? '', MAX_EXAMPLE_LENGTH),
        kind: kindName,
      })
    : t('listEditor.columns.unconvertibleUnknown', { kind: kindName });
  return (
    <View style={styles.warning}>
      <Banner message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', maxWidth: '65%', marginEnd: -spacing.md },
  warning: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
