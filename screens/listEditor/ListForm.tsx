import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DraftBanner } from '@/components/form/DraftBanner';
import { FormScrollView } from '@/components/form/FormScrollView';
import { HelpLink } from '@/components/HelpLink';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useFormatContext } from '@/contexts/FormatContext';
import { getEditedSettings, type ListFormValues } from '@/lib/lists/listForm';
import { listTypes } from '@/lib/listTypes/listTypes';

import { BehaviorGroup } from './BehaviorGroup';
import { CategoriesGroup } from './CategoriesGroup';
import { ColumnsGroup } from './ColumnsGroup';
import { HiddenFieldsBanner } from './HiddenFieldsBanner';
import { IdentityGroup } from './IdentityGroup';
import { LookGroup } from './LookGroup';
import { MoneyGroup } from './MoneyGroup';
import { useListForm, type ListFormOptions } from './useListForm';

export function ListForm({ list, isNew, draft }: ListFormOptions) {
  const { t } = useTranslation();
  const { form, initialValues, isRestored, save, close, discardDraft } = useListForm({
    list,
    isNew,
    draft,
  });
  // `useWatch` types every value as optional, but this form has a default for each.
  const values = useWatch({ control: form.control }) as ListFormValues;
  const context = useFormatContext(values);
  const editedList = { ...list, ...getEditedSettings(initialValues, values, context) };
  const storedList = isNew ? undefined : list;

  return (
    <FormProvider {...form}>
      <ScreenHeader
        title={t(isNew ? 'listEditor.newTitle' : 'listEditor.editTitle')}
        onClose={close}
      >
        <Button isRound label={t('common.save')} onPress={save} />
      </ScreenHeader>
      <FormScrollView>
        {isRestored && <DraftBanner onDiscard={discardDraft} />}
        <IdentityGroup list={editedList} isNew={isNew} onSubmit={save} />
        {storedList && storedList.type !== editedList.type && (
          <HiddenFieldsBanner storedList={storedList} type={editedList.type} />
        )}
        {listTypes[editedList.type].hasColumns && (
          <ColumnsGroup list={editedList} storedList={storedList} />
        )}
        <MoneyGroup list={editedList} initialTexts={initialValues.fieldTexts} />
        <LookGroup list={editedList} />
        <BehaviorGroup list={editedList} />
        <CategoriesGroup list={editedList} storedCategories={list.categories} />
        <HelpLink topicId="listOptions" />
      </FormScrollView>
    </FormProvider>
  );
}
