import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/contexts/StoreContext';
import { useProgressDialog } from '@/hooks/useProgressDialog';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { describeAttachmentError, storeImage, storePdf } from '@/stores/actions/attachFiles';
import { pickRecoverably } from '@/stores/actions/imagePickRecovery';
import type { EditorAddress } from '@/stores/actions/pendingAttachments';
import type { AppStore } from '@/stores/appStore';

import type { AttachmentSink } from './attachmentSink';

export function useFilePickers(editor: EditorAddress, sink: AttachmentSink) {
  const { t } = useTranslation();
  const store = useAppStore();
  const runWithProgress = useProgressDialog();
  const { imagePicker, documentPicker } = store.services;

  /** A file that fails does not keep the others from being attached. */
  async function attachFiles<File>(
    pickFiles: () => Promise<File[] | 'denied'>,
    storeFile: (store: AppStore, file: File) => Promise<string>,
  ) {
    sink.setProblem(undefined);
    const files = await pickFiles().catch((error: unknown) => {
      console.warn('The picker failed', error);
      sink.setProblem({ message: t('attachments.problems.pickerFailed') });
      return [];
    });
    if (files === 'denied') {
      sink.setProblem({
        message: t('attachments.problems.cameraDenied'),
        isPermissionDenied: true,
      });
      return;
    }
    if (files.length === 0) return;

    const messages = new Set<string>();
    await runWithProgress(t('attachments.attaching'), async (reportProgress) => {
      for (const [index, file] of files.entries()) {
        await reportProgress(index / files.length);
        try {
          await sink.addAttachment(await storeFile(store, file));
        } catch (error) {
          messages.add(describeAttachmentError(store, error));
        }
      }
    });
    if (messages.size > 0) sink.setProblem({ message: [...messages].join('\n') });
  }

  return {
    pickPhotos: useSingleFlight(() =>
      attachFiles(() => pickRecoverably(store, editor, imagePicker.pickFromLibrary), storeImage),
    ),
    takePhoto: useSingleFlight(() =>
      attachFiles(() => pickRecoverably(store, editor, imagePicker.takePhoto), storeImage),
    ),
    pickPdfs: useSingleFlight(() =>
      attachFiles(() => documentPicker.pickFiles({ mimeTypes: ['application/pdf'] }), storePdf),
    ),
  };
}
