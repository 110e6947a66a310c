import { createAudioPlayer } from '@/services/audioPlayer/audioPlayer';
import type { MediaServices } from '@/services/mediaServices';

import { createSyntheticRecorder, startBrowserPlayback } from './browserAudio';
import { browserImageEncoder, createBrowserImagePicker } from './browserImages';
import { BrowserImageView, BrowserPdfView } from './browserViewers';

/** States: `?camera=denied`, and `?microphone=denied` or `interrupted`. */
export function createPreviewMediaServices(parameters: URLSearchParams): MediaServices {
  return {
    audioPlayer: createAudioPlayer(startBrowserPlayback),
    audioRecorder: createSyntheticRecorder(parameters.get('microphone')),
    imageEncoder: browserImageEncoder,
    imagePicker: createBrowserImagePicker(parameters.get('camera') === 'denied'),
    imageViewer: { View: BrowserImageView },
    pdfViewer: { View: BrowserPdfView },
  };
}
