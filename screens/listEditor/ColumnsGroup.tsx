import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { useServices } from '@/contexts/ServicesContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { ListFormValues } from '@/lib/lists/listForm';
import type { List } from '@/lib/model/list';

import { ColumnRow } from './ColumnRow';

export function ColumnsGroup({ list, storedList }: { list: List; storedList?: List }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const requestConfirmation = useConfirmation();
  const { control } = useFormContext<ListFormValues>();
  // The default key name would replace the column's own `id`.
  const { fields, append, remove } = useFieldArray({ control, name: 'columns', keyName: 'rowKey' });

  async function removeColumn(columnId: string, index: number) {
    const storedColumn = storedList?.columns.find(({ id }) => id === columnId);
    const isConfirmed =
      !storedColumn ||
      (await requestConfirmation({
        title: t('listEditor.columns.removeTitle', { name: storedColumn.name }),
        message: t('listEditor.columns.removeMessage'),
        confirmLabel: t('listEditor.columns.remove'),
      }));
    if (isConfirmed) remove(index);
  }

  return (
    <FormGroup title={t('listEditor.columns.title')} footnote={t('listEditor.columns.footnote')}>
      {fields.map(({ rowKey, ...column }, index) => (
        <ColumnRow
          key={rowKey}
          index={index}
          column={list.columns.find(({ id }) => id === column.id) ?? column}
          storedList={storedList}
          onRemove={() => void removeColumn(column.id, index)}
        />
      ))}
      <ButtonRow
        variant="action"
        icon="plus"
        label={t('listEditor.columns.add')}
        onPress={() =>
          append(
            { id: createId(), name: '', kind: 'text' },
            { focusName: `columns.${fields.length}.name` },
          )
        }
      />
    </FormGroup>
  );
}
