import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/AppText';

export function FieldErrorText({ message }: { message?: string }) {
  // iOS has no live regions, and `Text` ignores `aria-live` on Android too.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="secondary" color="destructiveText">
      {message}
    </AppText>
  );
}
