import { useState } from 'react';

import { useFormatContext } from '@/contexts/FormatContext';
import { describeItemValues } from '@/lib/listTypes/describeItemValues';
import { listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY, type Item } from '@/lib/model/item';

import { AddField } from './AddField';
import { CategoryStrip } from './CategoryStrip';
import type { ListAddFieldProps } from './ListAddField';
import { ReadingPreview } from './ReadingPreview';
import { useAddFieldText } from './useAddFieldText';
import { useAddItems } from './useAddItems';

/** An add field that reads field values from each line, with the type's `addFieldParser`. */
export function ValueAddField({ list, onStartTyping, onAdded }: ListAddFieldProps) {
  const context = useFormatContext(list);
  const addItems = useAddItems(list.id, onAdded);
  const fieldText = useAddFieldText(list.id);
  const { text } = fieldText;
  const [category, setCategory] = useState(NO_CATEGORY);
  // The categories stay once shown, so that the rows do not shift after each added item.
  const [hasTyped, setHasTyped] = useState(false);
  if (text !== '' && !hasTyped) setHasTyped(true);

  const { addFieldParser, showsCategories } = listTypes[list.type];
  const parseLine = (line: string) => addFieldParser?.parseLine(line, context);
  const parsedValues = parseLine(text);

  const addInCategory = (itemValues: readonly Partial<Item>[]) =>
    addItems(itemValues.map((values) => ({ ...values, category })));

  const addAsTyped = () =>
    fieldText.submitText(text, () => addInCategory([{ title: text.trim() }]));

  return (
    <>
      <AddField
        fieldText={fieldText}
        onStartTyping={onStartTyping}
        placeholder={addFieldParser?.getPlaceholder(context)}
        onSubmit={(lines) => addInCategory(lines.map((title) => parseLine(title) ?? { title }))}
      />
      {showsCategories && hasTyped && (
        <CategoryStrip list={list} category={category} onChange={setCategory} />
      )}
      {parsedValues && (
        <ReadingPreview
          texts={describeItemValues(parsedValues, list, context)}
          onKeepAsTyped={() => void addAsTyped()}
        />
      )}
    </>
  );
}
