import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldErrorText } from '@/components/form/FieldErrorText';
import { OutlinedInput } from '@/components/OutlinedInput';
import type { PromptOptions } from '@/contexts/OverlayContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { spacing } from '@/lib/design/metrics';

import { Dialog } from './Dialog';

export function PromptDialog({
  title,
  fieldLabel,
  initialText = '',
  submitLabel,
  getError,
  submit,
  onClose,
}: PromptOptions & { onClose(): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  const handleSubmit = useSingleFlight(async () => {
    const textError = getError?.(text.trim());
    setError(textError);
    if (textError) return;
    if (await submit(text.trim())) onClose();
    else setError(t('common.saveFailed'));
  });

  return (
    <Dialog title={title} onClose={onClose}>
      <View style={styles.field}>
        <OutlinedInput
          aria-label={fieldLabel}
          placeholder={fieldLabel}
          value={text}
          hasError={error !== undefined}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={(nextText) => {
            setText(nextText);
            setError(undefined);
          }}
          onSubmitEditing={handleSubmit}
        />
        <FieldErrorText message={error} />
      </View>
      <Button label={submitLabel} onPress={handleSubmit} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, marginVertical: spacing.sm },
});
