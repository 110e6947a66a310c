import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldErrorText } from '@/components/form/FieldErrorText';
import { OutlinedInput } from '@/components/OutlinedInput';
import { Dialog } from '@/components/overlays/Dialog';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { spacing } from '@/lib/design/metrics';
import { parseEncryptionKey } from '@/lib/files/encryptionKey';

interface KeyEntryDialogProps {
  /** Resolves to false for a wrong key. */
  tryKey(key: Uint8Array): Promise<boolean>;
  onClose(): void;
}

export function KeyEntryDialog({ tryKey, onClose }: KeyEntryDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  const handleSubmit = useSingleFlight(async () => {
    const key = parseEncryptionKey(text);
    if (!key) setError(t('files.key.malformed'));
    else if (await tryKey(key)) onClose();
    else setError(t('files.refusals.wrongKey'));
  });

  return (
    <Dialog
      title={t('files.key.entryTitle')}
      message={t('files.key.entryMessage')}
      onClose={onClose}
    >
      <View style={styles.field}>
        <OutlinedInput
          aria-label={t('files.key.label')}
          placeholder={t('files.key.label')}
          value={text}
          hasError={error !== undefined}
          multiline
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={(nextText) => {
            setText(nextText);
            setError(undefined);
          }}
          onSubmitEditing={handleSubmit}
          style={styles.input}
        />
        <FieldErrorText message={error} />
      </View>
      <Button label={t('files.key.unlock')} onPress={handleSubmit} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, marginBottom: spacing.sm },
  input: { minHeight: 70, textAlignVertical: 'top' },
});
