import { SAMPLES_PER_FRAME } from '@/lib/media/parseAdts';
import { createAudioPlayer, type PlaybackListener } from '@/services/audioPlayer/audioPlayer';
import type { RecorderStatus } from '@/services/audioRecorder/audioRecorder';
import type { PickedImage } from '@/services/imagePicker/imagePicker';
import type { ImageViewProps } from '@/services/imageViewer/imageViewer';

import { buildAdtsStream } from '../adts';
import type { InMemoryFileStore } from './inMemoryFileStore';

/** The content of every image that the fake encoder writes. */
export const ENCODED_IMAGE_TEXT = 'pixels only';

export function createFakeMediaServices(fileStore: InMemoryFileStore) {
  const openedPdfUris: string[] = [];
  return {
    audioPlayer: createFakeAudioPlayer(),
    audioRecorder: createFakeAudioRecorder(),
    imagePicker: createFakeImagePicker(fileStore),
    imageEncoder: {
      async encodeWithoutMetadata(uri: string) {
        if (fileStore.readUri(uri).length === 0) throw new Error(`File ${uri} is not an image`);
        return fileStore.addExternalFile('encoded', ENCODED_IMAGE_TEXT).uri;
      },
    },
    imageViewer: {
      View: ({ renderHeader, initialIndex }: ImageViewProps) => renderHeader(initialIndex),
    },
    pdfViewer: { openedPdfUris, openInApp: async (uri: string) => void openedPdfUris.push(uri) },
  };
}

function createFakeImagePicker(fileStore: InMemoryFileStore) {
  const nextPick: PickedImage[] = [];
  const picker = {
    isCameraDenied: false,
    /** Adds an image to the next pick. Without one, the picker is cancelled. */
    offerImage(content = 'pixels and GPS position', mimeType = 'image/jpeg') {
      nextPick.push({ uri: fileStore.addExternalFile('image', content).uri, mimeType });
    },
    pickFromLibrary: async () => nextPick.splice(0),
    takePhoto: async (): Promise<PickedImage[] | 'denied'> =>
      picker.isCameraDenied ? 'denied' : nextPick.splice(0),
    recoverImages: async () => nextPick.splice(0),
  };
  return picker;
}

function createFakeAudioRecorder() {
  /** What the running session reports. A test changes it to advance or interrupt the recording. */
  const status: RecorderStatus = { durationMs: 0, level: 0.5, isRecording: false };
  const filesByPath = new Map<string, Uint8Array>();
  const recorder = {
    status,
    filesByPath,
    isDenied: false,
    async start() {
      if (recorder.isDenied) return 'denied' as const;
      status.isRecording = true;
      const recordingPath = `Audio/recording-${filesByPath.size}.aac`;
      return {
        recordingPath,
        getStatus() {
          const frameCount = Math.round((status.durationMs * 44.1) / SAMPLES_PER_FRAME);
          if (status.isRecording) filesByPath.set(recordingPath, buildAdtsStream(frameCount));
          return { ...status };
        },
        stop: async () => void (status.isRecording = false),
      };
    },
    readRecording: async (path: string) => filesByPath.get(path) ?? new Uint8Array(),
    deleteRecording: async (path: string) => void filesByPath.delete(path),
  };
  return recorder;
}

function createFakeAudioPlayer() {
  const playbacks = new Set<{ uri: string; startMs: number; listener: PlaybackListener }>();
  return {
    ...createAudioPlayer(async (uri, startMs, listener) => {
      const playback = { uri, startMs, listener };
      playbacks.add(playback);
      return () => void playbacks.delete(playback);
    }),
    getActivePlaybacks: () => [...playbacks],
  };
}
