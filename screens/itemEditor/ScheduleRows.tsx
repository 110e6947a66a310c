import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/form/ButtonRow';
import { useFormatContext } from '@/contexts/FormatContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { spacing } from '@/lib/design/metrics';
import type { ItemFormValues } from '@/lib/itemForm/itemFormValues';
import { REPEAT_FREQUENCIES, type RepeatFrequency } from '@/lib/model/item';
import type { LocalDate } from '@/lib/model/values';
import { getReminderTimeMs } from '@/lib/reminders/planReminders';
import { formatReminderLead, getReminderLeads } from '@/lib/reminders/reminderLeads';

import { useNotificationPermission } from './useNotificationPermission';

export function ReminderRow({ date }: { date: LocalDate }) {
  const context = useFormatContext();
  const { t, now } = context;
  const { showActionSheet } = useOverlays();
  const { isMissing: isPermissionMissing, requestPermission, turnOn } = useNotificationPermission();
  const {
    field: { value: leadMinutes, onChange },
  } = useController<ItemFormValues, 'reminderLeadMinutes'>({ name: 'reminderLeadMinutes' });

  const formatLead = (lead: number | null) =>
    lead === null ? t('today.reminder.none') : formatReminderLead(lead, date, context);
  const hasPassed = (lead: number | null) =>
    lead !== null && getReminderTimeMs(date, lead) <= now.getTime();

  const pickLead = () =>
    showActionSheet(
      t('today.reminder.label'),
      [null, ...getReminderLeads(date)].map((lead) => ({
        key: String(lead),
        label: formatLead(lead),
        detail: hasPassed(lead) ? t('today.reminder.alreadyPassed') : undefined,
        icon: lead === null ? 'bell-off-outline' : 'bell-outline',
        isSelected: lead === leadMinutes,
        run() {
          onChange(lead);
          if (lead !== null) requestPermission();
        },
      })),
    );

  return (
    <>
      <ButtonRow
        icon="bell-outline"
        label={t('today.reminder.label')}
        detail={hasPassed(leadMinutes) ? t('today.reminder.alreadyPassed') : undefined}
        value={formatLead(leadMinutes)}
        onPress={pickLead}
      />
      {leadMinutes !== null && isPermissionMissing && (
        <View style={styles.banner}>
          <Banner
            message={t('today.reminder.notificationsOff')}
            action={{ label: t('today.reminder.turnOn'), run: turnOn }}
          />
        </View>
      )}
    </>
  );
}

export function RepeatRow({ date }: { date: LocalDate }) {
  const { t } = useFormatContext();
  const { showActionSheet } = useOverlays();
  const {
    field: { value: repeat, onChange },
  } = useController<ItemFormValues, 'repeat'>({ name: 'repeat' });

  const formatFrequency = (frequency?: RepeatFrequency) =>
    t(frequency ? `listTypes.row.repeat.${frequency}` : 'today.repeat.never');

  const pickFrequency = () =>
    showActionSheet(
      t('today.repeat.label'),
      [undefined, ...REPEAT_FREQUENCIES].map((frequency) => ({
        key: frequency ?? 'never',
        label: formatFrequency(frequency),
        icon: frequency ? 'repeat' : 'repeat-off',
        isSelected: frequency === repeat?.frequency,
        run() {
          if (frequency === repeat?.frequency) return;
          onChange(frequency ? { ...repeat, frequency, anchorDate: date } : null);
        },
      })),
    );

  return (
    <ButtonRow
      icon="repeat"
      label={t('today.repeat.label')}
      value={formatFrequency(repeat?.frequency)}
      onPress={pickFrequency}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
