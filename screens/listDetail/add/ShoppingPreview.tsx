import { useFormatContext } from '@/contexts/FormatContext';
import { formatQuantity } from '@/lib/shopping/formatQuantity';
import type { ShoppingEntry } from '@/lib/shopping/parseShoppingText';

import { ReadingPreview } from './ReadingPreview';

interface ShoppingPreviewProps {
  entries: readonly ShoppingEntry[];
  onKeepAsTyped(): void;
}

export function ShoppingPreview({ entries, onKeepAsTyped }: ShoppingPreviewProps) {
  const context = useFormatContext();
  const texts = entries.map(({ title, quantity, unit }) =>
    [title, formatQuantity(quantity, unit, context)].filter(Boolean).join(unit ? ' · ' : ' '),
  );
  return <ReadingPreview texts={texts} onKeepAsTyped={onKeepAsTyped} />;
}
