import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { DialogOptions } from '@/contexts/OverlayContext';

import { Dialog } from './Dialog';

interface ChoiceDialogProps<Value> extends DialogOptions<Value> {
  onClose(value?: Value): void;
}

export function ChoiceDialog<Value>({
  title,
  message,
  buttons,
  cancelLabel,
  onClose,
}: ChoiceDialogProps<Value>) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onClose={() => onClose()}>
      {buttons.map(({ label, value, isDestructive }, index) => (
        <Button
          key={label}
          label={label}
          variant={isDestructive ? 'destructive' : index === 0 ? 'primary' : 'secondary'}
          onPress={() => onClose(value)}
        />
      ))}
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => onClose()}
      />
    </Dialog>
  );
}
