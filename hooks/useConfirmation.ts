import { useOverlays, type DialogOptions } from '@/contexts/OverlayContext';

interface ConfirmationOptions extends Omit<DialogOptions<true>, 'buttons'> {
  confirmLabel: string;
}

/** Returns a function that asks before a destructive action, and resolves to false on Cancel. */
export function useConfirmation() {
  const { showDialog } = useOverlays();
  return async ({ confirmLabel, ...options }: ConfirmationOptions): Promise<boolean> => {
    const buttons = [{ label: confirmLabel, value: true, isDestructive: true }];
    return (await showDialog({ ...options, buttons })) === true;
  };
}
