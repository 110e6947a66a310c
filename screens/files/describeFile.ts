import { BUNDLE_ICON, BUNDLE_TINT } from '@/lib/bundles/bundleAppearance';
import { formatDay } from '@/lib/dates/formatDate';
import { toLocalDay } from '@/lib/dates/localDate';
import type { IconName } from '@/lib/design/iconName';
import type { TintName } from '@/lib/design/theme';
import { APP_FILE_EXTENSION, splitFileName } from '@/lib/files/fileNames';
import { formatByteCount } from '@/lib/files/formatByteCount';
import type { FileSummary } from '@/lib/files/openedFile';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { joinTexts } from '@/lib/i18n/joinTexts';
import type { FileInfo } from '@/services/fileStore/fileStore';
import type { FilePreview } from '@/stores/actions/previewFile';

export interface FileDescription {
  title: string;
  detail: string;
  icon: IconName;
  tint: TintName;
}

/** Describes a saved file from its name alone, so that a long list of them opens no file. */
export function describeDocument(file: FileInfo, context: FormatContext): FileDescription {
  const { baseName, extension } = splitFileName(file.fileName);
  const isAppFile = extension === APP_FILE_EXTENSION;
  return {
    title: baseName,
    detail: joinTexts(
      isAppFile ? context.t('files.kinds.appFile') : extension.slice(1).toUpperCase(),
      formatByteCount(file.byteCount, context),
      formatDay(toLocalDay(new Date(file.modifiedAt)), context),
    ),
    icon: isAppFile ? 'file-document-outline' : 'file-delimited-outline',
    tint: isAppFile ? 'yellow' : 'green',
  };
}

export function describeFile(
  { fileName, byteCount }: FileInfo,
  preview: FilePreview | undefined,
  context: FormatContext,
): FileDescription {
  const { t } = context;
  const { baseName } = splitFileName(fileName);
  const size = formatByteCount(byteCount, context);

  switch (preview?.kind) {
    case undefined: {
      const detail = t('files.preview.reading');
      return { title: fileName, detail, icon: 'file-outline', tint: 'blue' };
    }
    case 'refused':
      return { title: fileName, detail: size, icon: 'file-alert-outline', tint: 'red' };
    case 'encrypted': {
      const detail = joinTexts(t('files.kinds.encrypted'), size);
      return { title: baseName, detail, icon: 'lock-outline', tint: 'purple' };
    }
    case 'text': {
      const { itemCount, typeName } = preview.summary;
      const detail = joinTexts(
        t('common.itemCount', { count: itemCount }),
        t('files.preview.loadsAs', { typeName }),
      );
      return { title: fileName, detail, icon: 'file-delimited-outline', tint: 'green' };
    }
    case 'appFile': {
      const description = describeContents(preview.summary, baseName, context);
      const count = preview.summary.media.length;
      const attachments = count > 0 && t('files.attachmentCount', { count });
      return { ...description, detail: joinTexts(description.detail, size, attachments) };
    }
  }
}

/** The file's list, if it holds just one and no bundle. */
export function getOnlyList({ isBackup, bundles, lists }: FileSummary) {
  return !isBackup && bundles.length === 0 && lists.length === 1 ? lists[0] : undefined;
}

function describeContents(
  summary: FileSummary,
  baseName: string,
  { t }: FormatContext,
): FileDescription {
  const onlyList = getOnlyList(summary);
  if (onlyList) {
    const { name, type, icon, tint } = onlyList.list;
    const itemCountText = t('common.itemCount', { count: onlyList.itemCount });
    return {
      title: name,
      detail: joinTexts(t(`listTypes.${type}.name`), itemCountText),
      icon,
      tint,
    };
  }
  if (summary.isBackup) {
    return {
      title: baseName,
      detail: t('files.kinds.backup'),
      icon: 'backup-restore',
      tint: 'blue',
    };
  }
  const [bundle] = summary.bundles;
  if (bundle && summary.bundles.length === 1) {
    return {
      title: bundle.name,
      detail: t('files.kinds.bundle'),
      icon: BUNDLE_ICON,
      tint: BUNDLE_TINT,
    };
  }
  return {
    title: baseName,
    detail: t('files.kinds.appFile'),
    icon: 'file-document-outline',
    tint: 'yellow',
  };
}
