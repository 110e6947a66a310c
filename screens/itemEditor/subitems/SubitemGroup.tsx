import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { useServices } from '@/contexts/ServicesContext';
import { useRowLimit } from '@/hooks/useRowLimit';
import type { ItemFormValues } from '@/lib/itemForm/itemFormValues';
import type { SubitemStyle } from '@/lib/listTypes/listTypeDefinition';

import { SubitemRow } from './SubitemRow';
import { useSubitemDrag } from './useSubitemDrag';

export function SubitemGroup({ subitemStyle }: { subitemStyle: SubitemStyle }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { getValues, setFocus } = useFormContext<ItemFormValues>();
  const { fields, insert, remove, move } = useFieldArray<ItemFormValues, 'subitems', 'rowKey'>({
    name: 'subitems',
    keyName: 'rowKey',
  });
  const { rowLimit, showMoreRows, showRow } = useRowLimit();
  const [addedId, setAddedId] = useState<string>();
  const visibleSubitems = fields.slice(0, rowLimit);
  const drag = useSubitemDrag(
    visibleSubitems.map(({ id }) => id),
    move,
  );

  function addSubitem(index: number) {
    const id = createId();
    setAddedId(id);
    showRow(index);
    insert(index, { id, text: '', done: false }, { shouldFocus: false });
  }

  /** Return starts the next subitem. In an empty one, it ends the entry. */
  function submitSubitem(index: number) {
    if (getValues(`subitems.${index}.text`).trim()) {
      addSubitem(index + 1);
    } else {
      remove(index);
      Keyboard.dismiss();
    }
  }

  function removeByBackspace(index: number) {
    if (index > 0) setFocus(`subitems.${index - 1}.text`);
    remove(index);
  }

  return (
    <FormGroup title={t(`itemEditor.subitems.${subitemStyle}.title`)}>
      {visibleSubitems.map(({ id, rowKey }, index) => (
        <SubitemRow
          key={rowKey}
          id={id}
          index={index}
          rowCount={fields.length}
          subitemStyle={subitemStyle}
          autoFocus={id === addedId}
          drag={drag}
          onSubmit={() => submitSubitem(index)}
          onBackspaceWhenEmpty={() => removeByBackspace(index)}
          onRemove={() => remove(index)}
          onMove={(targetIndex) => move(index, targetIndex)}
        />
      ))}
      {fields.length > rowLimit && (
        <ButtonRow
          variant="action"
          icon="chevron-down"
          label={t('itemEditor.subitems.showMore', { count: fields.length - rowLimit })}
          onPress={showMoreRows}
        />
      )}
      <ButtonRow
        variant="action"
        icon="plus"
        label={t(`itemEditor.subitems.${subitemStyle}.add`)}
        onPress={() => addSubitem(fields.length)}
      />
    </FormGroup>
  );
}
