import { createAudioPlayer } from '@/services/audioPlayer/audioPlayer';
import type { MediaServices } from '@/services/mediaServices';

import { createSyntheticRecorder, startBrowserPlayback } from './browserAudio';
import { browserImageEncoder, createBrowserImagePicker } from './browserImages';
import { BrowserImageView, BrowserPdfView } from './browserViewers';

/** `?camera=denied` and `?microphone=denied` refuse those permissions. */
export function createPreviewMediaServices(parameters: URLSearchParams): MediaServices {
  return {
    audioPlayer: createAudioPlayer(startBrowserPlayback),
    audioRecorder: createSyntheticRecorder(parameters.get('microphone') === 'denied'),
    imageEncoder: browserImageEncoder,
    imagePicker: createBrowserImagePicker(parameters.get('camera') === 'denied'),
    imageViewer: { View: BrowserImageView },
    pdfViewer: { View: BrowserPdfView },
  };
}
