import { AppText } from '@/components/AppText';

export function FieldErrorText({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="secondary" color="destructiveText">
      {message}
    </AppText>
  );
}
