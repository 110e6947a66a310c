export interface RecorderStatus {
  durationMs: number;
  /** The loudness from 0 to 1. */
  level: number;
  /** False once a call, another app or an error has taken the microphone. */
  isRecording: boolean;
}

export interface RecordingSession {
  getStatus(): RecorderStatus;
  /** Frees the microphone. `extension` includes its dot. Call it once. */
  stop(): Promise<{ uri: string; extension: string }>;
}

export interface AudioRecorder {
  /** Asks for the microphone permission first. */
  start(): Promise<RecordingSession | 'denied'>;
}
