import type { AudioPlayer } from './audioPlayer/audioPlayer';
import type { AudioRecorder } from './audioRecorder/audioRecorder';
import type { ImageEncoder } from './imageEncoder/imageEncoder';
import type { ImagePicker } from './imagePicker/imagePicker';
import type { ImageViewer } from './imageViewer/imageViewer';
import type { PdfViewer } from './pdfViewer/pdfViewer';

export interface MediaServices {
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  imageEncoder: ImageEncoder;
  imagePicker: ImagePicker;
  imageViewer: ImageViewer;
  pdfViewer: PdfViewer;
}
