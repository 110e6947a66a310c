import { casual } from 'chrono-node/en';

import { convertParsedDate } from '@/lib/dates/convertParsedDate';
import type { LocalDate } from '@/lib/model/values';

export interface ExtractedDueDate {
  /** The text without the words that named the date. */
  title: string;
  date: LocalDate;
}

/** Words that are dates only by accident: "buy sun cream", "call May", "morning run", "1/2 cup". */
const ACCIDENTAL_DATE_PATTERN =
  /^(sun|sat|wed|mon|now|morning|afternoon|evening|night|noon|weekend|\d+[/.-]\d+)$/i;
const TRAILING_PREPOSITION_PATTERN = /\s+(on|at|by|due|for|before|until)\s*$/i;

/** Finds an English date phrase, such as "tomorrow 9am", in the text of a new task. */
export function extractDueDate(text: string, now: Date): ExtractedDueDate | undefined {
  const match = casual
    .parse(text, now, { forwardDate: true })
    .findLast(({ start, text: phrase }) => {
      const namesDayOrTime = (['day', 'weekday', 'hour'] as const).some((component) =>
        start.isCertain(component),
      );
      const isRelative = start.tags().has('result/relativeDate');
      return (namesDayOrTime || isRelative) && !ACCIDENTAL_DATE_PATTERN.test(phrase);
    });
  if (!match) return undefined;

  const textBefore = text.slice(0, match.index).replace(TRAILING_PREPOSITION_PATTERN, '');
  const textAfter = text.slice(match.index + match.text.length);
  const title = `${textBefore.trim()} ${textAfter.trim()}`.trim();
  const date = convertParsedDate(match.start);
  return title && date ? { title, date } : undefined;
}
