import type { FormatContext } from '@/lib/i18n/formatContext';
import { formatNumber } from '@/lib/numbers/formatNumber';

/** Uses decimal units, as the system's file managers do. */
export function formatByteCount(byteCount: number, context: FormatContext): string {
  const format = (value: number) => formatNumber(value, context, { maximumFractionDigits: 1 });
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1e3) return context.t('files.sizes.kilobytes', { size: format(kilobytes) });
  if (kilobytes < 1e6) return context.t('files.sizes.megabytes', { size: format(byteCount / 1e6) });
  return context.t('files.sizes.gigabytes', { size: format(byteCount / 1e9) });
}
