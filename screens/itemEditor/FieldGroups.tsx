import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { useFormatContext } from '@/contexts/FormatContext';
import { getFieldLabel } from '@/lib/fields/fieldAccess';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import type { EditorTarget } from '@/lib/itemForm/editedItem';
import { getNextTypedField } from '@/lib/itemForm/editorLayout';
import { getTextName, type ItemFormValues } from '@/lib/itemForm/itemFormValues';
import { listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import { CategoryRow } from './CategoryRow';
import { ItemFieldRow } from './ItemFieldRow';
import { CoordinateRow } from './location/CoordinateRow';
import { MapRow } from './location/MapRow';
import { PlaceLookupRow } from './location/PlaceLookupRow';
import { TaggedDateRows } from './TaggedDateRows';

/** The folded fields that the "Add…" row names, in the order in which it names them. */
const NAMED_PROPERTIES = ['phone', 'address', 'date', 'url', 'coordinate'];
const MAX_NAMED_FIELD_COUNT = 3;

interface FieldGroupProps {
  list: List;
  fields: readonly FieldDefinition[];
}

function usesCategories(list: List): boolean {
  return listTypes[list.type].showsCategories === true || list.categories.length > 1;
}

function renderFieldRows(list: List, fields: readonly FieldDefinition[]) {
  return fields.map((field) => {
    if (field.property === 'date')
      return <TaggedDateRows key={field.key} list={list} field={field} />;
    const Row = field.property === 'coordinate' ? CoordinateRow : ItemFieldRow;
    return (
      <Row key={field.key} list={list} field={field} nextField={getNextTypedField(fields, field)} />
    );
  });
}

export function TypeFieldGroup({
  list,
  fields,
  target,
}: FieldGroupProps & { target: EditorTarget }) {
  const { hasPlaceLookup, hasMap } = listTypes[list.type];
  return (
    <FormGroup>
      {hasPlaceLookup && <PlaceLookupRow />}
      {hasMap && <MapRow list={list} target={target} />}
      {renderFieldRows(list, fields)}
      {usesCategories(list) && <CategoryRow list={list} />}
    </FormGroup>
  );
}

/** The common fields that the type does not use. An empty one is folded into the "Add…" row. */
export function ExtraFieldGroup({ list, fields }: FieldGroupProps) {
  const { t } = useTranslation();
  const context = useFormatContext(list);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const texts = useWatch<ItemFormValues, `texts.${string}`[]>({ name: fields.map(getTextName) });
  const category = useWatch<ItemFormValues, 'category'>({ name: 'category' });

  // A field that has had text stays, so that it does not vanish while the user retypes it.
  const [usedKeys, setUsedKeys] = useState<readonly string[]>([]);
  const newKeys = fields.filter(({ key }, index) => texts[index] && !usedKeys.includes(key));
  if (newKeys.length > 0) setUsedKeys([...usedKeys, ...newKeys.map(({ key }) => key)]);

  const visibleFields = fields.filter(({ key }) => isUnfolded || usedKeys.includes(key));
  const foldedNames = NAMED_PROPERTIES.flatMap((property) =>
    fields.filter((field) => field.property === property && !visibleFields.includes(field)),
  ).map((field) => getFieldLabel(field, context));
  const hasCategoryRow = !usesCategories(list);
  const isCategoryVisible = hasCategoryRow && (isUnfolded || category !== NO_CATEGORY);
  if (hasCategoryRow && !isCategoryVisible) foldedNames.push(t('fields.labels.category'));

  return (
    <FormGroup>
      {renderFieldRows(list, visibleFields)}
      {isCategoryVisible && <CategoryRow list={list} />}
      {foldedNames.length > 0 && (
        <ButtonRow
          variant="action"
          icon="plus"
          label={t('itemEditor.addFields', {
            names: foldedNames.slice(0, MAX_NAMED_FIELD_COUNT).join(', ').toLowerCase(),
          })}
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </FormGroup>
  );
}
