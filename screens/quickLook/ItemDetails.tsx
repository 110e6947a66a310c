import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AttachmentGallery } from '@/components/attachments/AttachmentGallery';
import { FieldViewer, ValueRow } from '@/components/fields/FieldViewer';
import { FormGroup } from '@/components/form/FormGroup';
import { useFormatContext } from '@/contexts/FormatContext';
import { useAppState } from '@/contexts/StoreContext';
import { useScrollDivider } from '@/hooks/useScrollDivider';
import { formatInstant } from '@/lib/dates/formatDate';
import { spacing } from '@/lib/design/metrics';
import { getFieldValue } from '@/lib/fields/fieldAccess';
import { getEditorLayout } from '@/lib/itemForm/editorLayout';
import { listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY, type Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { formatReminderLead } from '@/lib/reminders/reminderLeads';

import { ActionTiles } from './ActionTiles';
import { ItemHeading } from './ItemHeading';
import { SubitemChecklist } from './SubitemChecklist';

/** Every property of an item. */
export function ItemDetails({ list, item }: { list: List; item: Item }) {
  const { t } = useTranslation();
  const context = useFormatContext(list);
  const dividerProps = useScrollDivider();
  const sectionTitle = useAppState((state) => state.sections.get(item.sectionId ?? '')?.title);
  const { hasLevels, hasLogDates, subitemStyle } = listTypes[list.type];
  const { typeFields, extraFields } = getEditorLayout(list);
  // The heading shows the item's own date.
  const fields = [...typeFields, ...extraFields].filter(({ property }) => property !== 'date');

  return (
    <ScrollView {...dividerProps} focusable contentContainerStyle={styles.content}>
      <ItemHeading list={list} item={item} />
      <ActionTiles item={item} fields={fields} />
      <FormGroup>
        {fields.map((field) => {
          const value = getFieldValue(item, field);
          if (value === undefined) return null;
          return (
            <FieldViewer
              key={field.key}
              field={field}
              value={value}
              context={context}
              itemTitle={item.title}
            />
          );
        })}
        {!hasLogDates && item.date && item.reminderLeadMinutes !== undefined ? (
          <ValueRow
            label={t('today.reminder.label')}
            text={formatReminderLead(item.reminderLeadMinutes, item.date, context)}
          />
        ) : null}
        {!hasLogDates && item.repeat && (
          <ValueRow
            label={t('today.repeat.label')}
            text={t(`listTypes.row.repeat.${item.repeat.frequency}`)}
          />
        )}
        {item.category !== NO_CATEGORY && (
          <ValueRow label={t('fields.labels.category')} text={item.category} />
        )}
      </FormGroup>
      {subitemStyle && item.subitems.length > 0 && (
        <SubitemChecklist item={item} subitemStyle={subitemStyle} />
      )}
      {item.mediaIds.length > 0 && <AttachmentGallery mediaIds={item.mediaIds} />}
      <FormGroup>
        {sectionTitle ? <ValueRow label={t('quickLook.section')} text={sectionTitle} /> : null}
        {hasLevels && <ValueRow label={t('itemEditor.level')} text={String(item.level)} />}
        <ValueRow label={t('quickLook.created')} text={formatInstant(item.createdAt, context)} />
        {item.completedAt ? (
          <ValueRow
            label={t('quickLook.completed')}
            text={formatInstant(item.completedAt, context)}
          />
        ) : null}
      </FormGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
});
