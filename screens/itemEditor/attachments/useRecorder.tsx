import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { MAX_RECORDING_MINUTES } from '@/lib/media/limits';
import { describeAttachmentError } from '@/stores/actions/attachFiles';
import type { EditorAddress } from '@/stores/actions/pendingAttachments';
import {
  startRecording,
  type ActiveRecording,
  type FinishedRecording,
} from '@/stores/actions/recordAudio';

import type { AttachmentSink } from './attachmentSink';
import { RecorderSheet } from './RecorderSheet';

/** Returns a function that records in a sheet. However the recording ends, it goes to `sink`. */
export function useRecorder(
  editor: EditorAddress,
  { addAttachment, setProblem }: AttachmentSink,
): () => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showOverlay } = useOverlays();
  const activeRecording = useRef<ActiveRecording>(undefined);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      activeRecording.current?.stop('interrupted');
    };
  }, []);

  async function attachRecording(recording: FinishedRecording) {
    setProblem(undefined);
    try {
      const end = await recording.save(addAttachment);
      if (end === 'stopped') return;
      setProblem({ message: t(`attachments.problems.${end}`, { minutes: MAX_RECORDING_MINUTES }) });
    } catch (error) {
      const retry = () => void attachRecording(recording);
      setProblem({ message: describeAttachmentError(store, error), retry });
    }
  }

  return useSingleFlight(async () => {
    setProblem(undefined);
    let closeSheet: (() => void) | undefined;
    try {
      const recording = await startRecording(store, editor);
      if (recording === 'denied') {
        const message = t('attachments.problems.microphoneDenied');
        setProblem({ message, isPermissionDenied: true });
        return;
      }
      activeRecording.current = recording;
      // The editor can close while the system asks for the permission.
      if (!isMounted.current) recording.stop('interrupted');
      showOverlay((close) => {
        closeSheet = close;
        return <RecorderSheet recording={recording} />;
      });
      await attachRecording(await recording.finished);
    } catch (error) {
      console.warn('Recording failed', error);
      setProblem({ message: t('attachments.problems.recorderFailed') });
    } finally {
      closeSheet?.();
    }
  });
}
