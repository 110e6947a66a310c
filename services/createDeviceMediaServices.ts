import { lazy } from 'react';
import { Platform } from 'react-native';

import { createAudioPlayer } from './audioPlayer/audioPlayer';
import { deleteRecording, readRecording } from './audioRecorder/recordingFiles';
import { deviceImageEncoder } from './imageEncoder/deviceImageEncoder';
import { deviceImagePicker } from './imagePicker/deviceImagePicker';
import type { MediaServices } from './mediaServices';
import { openInPdfApp } from './pdfViewer/openInPdfApp';

/** The dynamic imports keep expo-audio, the web view and the image viewer off the start-up path. */
export function createDeviceMediaServices(): MediaServices {
  return {
    audioPlayer: createAudioPlayer(async (...parameters) =>
      (await import('./audioPlayer/devicePlayback')).startDevicePlayback(...parameters),
    ),
    audioRecorder: {
      start: async () => (await import('./audioRecorder/deviceRecording')).startDeviceRecording(),
      readRecording,
      deleteRecording,
    },
    imageEncoder: deviceImageEncoder,
    imagePicker: deviceImagePicker,
    imageViewer: { View: lazy(() => import('./imageViewer/DeviceImageView')) },
    // Android's web view cannot show a PDF.
    pdfViewer:
      Platform.OS === 'ios'
        ? { View: lazy(() => import('./pdfViewer/WebPdfView')) }
        : { openInApp: openInPdfApp },
  };
}
