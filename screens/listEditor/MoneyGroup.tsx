import { Controller, useFormContext } from 'react-hook-form';

import { Button } from '@/components/Button';
import { CurrencyPicker } from '@/components/CurrencyPicker';
import { FieldEditor } from '@/components/fields/FieldEditor';
import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { PickerOverlay } from '@/components/overlays/PickerOverlay';
import { useFormatContext } from '@/contexts/FormatContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { getFieldTextError, type ListFormValues } from '@/lib/lists/listForm';
import { getTypeFields, listTypes } from '@/lib/listTypes/listTypes';
import type { List } from '@/lib/model/list';

interface MoneyGroupProps {
  list: List;
  initialTexts: ListFormValues['fieldTexts'];
}

/** The type's `listFields` and the list's own currency, where the list has any use for them. */
export function MoneyGroup({ list, initialTexts }: MoneyGroupProps) {
  const context = useFormatContext(list);
  const { t } = context;
  const { showOverlay } = useOverlays();
  const { control, setValue } = useFormContext<ListFormValues>();
  const { listFields = [] } = listTypes[list.type];
  const hasAmounts = getTypeFields(list).some(({ kind }) => kind === 'money');

  const pickCurrency = () =>
    showOverlay((close) => {
      function selectCurrency(code: string) {
        setValue('currency', code);
        close();
      }
      const defaultButton = (
        <Button
          variant="link"
          label={t('listEditor.money.useDefaultCurrency')}
          onPress={() => selectCurrency('')}
        />
      );
      return (
        <PickerOverlay
          title={t('settings.currency.label')}
          onClose={close}
          headerButton={list.currency ? defaultButton : undefined}
        >
          <CurrencyPicker selectedCode={context.currency} onSelect={selectCurrency} />
        </PickerOverlay>
      );
    });

  return (
    <FormGroup title={t('listEditor.money.title')} footnote={t('listEditor.money.footnote')}>
      {listFields.map((listField) => (
        <Controller
          key={listField.key}
          control={control}
          name={`fieldTexts.${listField.key}`}
          rules={{
            // A stored amount stays valid under a currency with fewer decimals.
            validate: (text) =>
              text === initialTexts[listField.key] || getFieldTextError(text, listField, context),
          }}
          render={({ field, fieldState }) => (
            <FieldEditor
              field={listField}
              context={context}
              text={field.value}
              error={fieldState.error?.message}
              inputRef={field.ref}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      {hasAmounts && (
        <ButtonRow
          label={t('settings.currency.label')}
          value={list.currency ?? t('listEditor.money.defaultCurrency', { code: context.currency })}
          onPress={pickCurrency}
        />
      )}
    </FormGroup>
  );
}
