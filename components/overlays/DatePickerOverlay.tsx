import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useFormatContext } from '@/contexts/FormatContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/lib/design/metrics';
import type { DatePickerProps } from '@/services/datePicker/datePicker';

import { Dialog } from './Dialog';
import { Sheet } from './Sheet';

interface DatePickerOverlayProps {
  mode: DatePickerProps['mode'];
  initialValue: Date;
  /** `value` is undefined if the user cancelled. */
  onClose(value?: Date): void;
}

export function DatePickerOverlay({ mode, initialValue, onClose }: DatePickerOverlayProps) {
  const { t } = useTranslation();
  const { Picker, isSystemDialog } = useServices().datePicker;
  const { uses24HourClock } = useFormatContext();
  const theme = useTheme();
  const [value, setValue] = useState(initialValue);
  const cancel = () => onClose();

  const picker = (
    <Picker
      mode={mode}
      value={value}
      uses24HourClock={uses24HourClock}
      theme={theme}
      onChange={isSystemDialog ? onClose : setValue}
      onDismiss={cancel}
    />
  );
  if (isSystemDialog) return picker;

  // The calendar needs a sheet's width. The time wheels would compete with a sheet's drag gesture.
  const Frame = mode === 'date' ? Sheet : Dialog;
  return (
    <Frame title={t(`fields.picker.${mode}`)} onClose={cancel}>
      <View style={[styles.content, mode === 'date' && styles.sheetContent]}>
        {picker}
        <Button label={t('common.done')} onPress={() => onClose(value)} />
        <Button label={t('common.cancel')} variant="secondary" onPress={cancel} />
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  sheetContent: { paddingHorizontal: spacing.gutter },
});
