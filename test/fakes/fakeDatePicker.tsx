import { useEffect, useEffectEvent } from 'react';

import type { DatePicker, DatePickerProps } from '@/services/datePicker/datePicker';

/** A system dialog that answers at once: with the next of `answers`, or by dismissal without one. */
export function createFakeDatePicker() {
  const answers: Date[] = [];

  function Picker({ onChange, onDismiss }: DatePickerProps) {
    const sendAnswer = useEffectEvent(() => {
      const answer = answers.shift();
      if (answer) onChange(answer);
      else onDismiss();
    });
    useEffect(() => sendAnswer(), []);
    return null;
  }

  const datePicker: DatePicker = { isSystemDialog: true, Picker };
  return { ...datePicker, answers };
}
