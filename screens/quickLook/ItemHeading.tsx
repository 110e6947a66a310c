import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckMark } from '@/components/CheckMark';
import { isMarkerVisible } from '@/components/itemRow/ItemMarker';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useFormatContext } from '@/contexts/FormatContext';
import { useAppStore } from '@/contexts/StoreContext';
import { formatLocalDate } from '@/lib/dates/formatDate';
import { sizes, spacing } from '@/lib/design/metrics';
import type { TextVariant } from '@/lib/design/typography';
import { isOverdue } from '@/lib/items/dueState';
import { formatItemLabel } from '@/lib/items/itemLabel';
import { listTypes } from '@/lib/listTypes/listTypes';
import { DATE_KIND_TINTS } from '@/lib/listTypes/rowDates';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { toggleItem } from '@/stores/actions/itemState';

const MAX_LARGE_TITLE_LENGTH = 40;
const MAX_HEADING_LENGTH = 120;

/** A longer title is set smaller, so that it does not fill the screen. */
function getTitleVariant({ length }: string): TextVariant {
  if (length <= MAX_LARGE_TITLE_LENGTH) return 'screenTitle';
  return length <= MAX_HEADING_LENGTH ? 'heading' : 'body';
}

/** The item's state, title, amount, date and content. */
export function ItemHeading({ list, item }: { list: List; item: Item }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const context = useFormatContext(list);
  const label = formatItemLabel(item, t);
  const dateKind = listTypes[list.type].hasLogDates ? undefined : item.dateKind;
  const dateText = item.date && formatLocalDate(item.date, context);
  const isLate = dateKind !== undefined && isOverdue(item, context.now);
  const kindText = dateKind && t(isLate ? 'listTypes.row.overdue' : `fields.dateKinds.${dateKind}`);
  const { amount } = listTypes[list.type].describeRow(item, { list }, context);
  // Without a title, the first line of the content is the heading.
  const content = item.title ? item.content : item.content?.trim().slice(label.length).trim();

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        {isMarkerVisible(list, item) && (
          <Touchable
            role="checkbox"
            aria-label={t(`listTypes.row.states.${item.state}`, { label })}
            aria-checked={item.state === 'completed'}
            onPress={() => void toggleItem(store, item)}
            style={styles.checkBox}
          >
            <CheckMark state={item.state} subjectId={item.id} size={28} />
          </Touchable>
        )}
        <AppText selectable role="heading" variant={getTitleVariant(label)} style={styles.title}>
          {label}
        </AppText>
      </View>
      {amount && (
        <AppText selectable variant="heading" color="secondaryText" tint={amount.tint}>
          {amount.text}
        </AppText>
      )}
      {dateText || item.state === 'inactive' ? (
        <View style={styles.pills}>
          {dateText ? (
            <Pill
              icon={isLate ? 'calendar-alert-outline' : 'calendar-blank-outline'}
              tint={dateKind ? DATE_KIND_TINTS[dateKind] : list.tint}
              text={kindText ? `${kindText} · ${dateText}` : dateText}
            />
          ) : null}
          {item.state === 'inactive' && <Pill tint="yellow" text={t('quickLook.inactive')} />}
        </View>
      ) : null}
      {content ? <AppText selectable>{content}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  checkBox: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  title: { flex: 1, alignSelf: 'center' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
