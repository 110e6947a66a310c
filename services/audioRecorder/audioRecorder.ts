export interface RecorderStatus {
  durationMs: number;
  /** The loudness from 0 to 1. */
  level: number;
  /** False once a call, another app or an error has taken the microphone. */
  isRecording: boolean;
}

export interface RecordingSession {
  /** Identifies the recorder's file, also in a later process. It ends with the file's extension. */
  recordingPath: string;
  getStatus(): RecorderStatus;
  /** Frees the microphone. Call it once. */
  stop(): Promise<void>;
}

export interface AudioRecorder {
  /** Asks for the microphone permission first. */
  start(): Promise<RecordingSession | 'denied'>;
  /** What was recorded until the session stopped or its process ended. Empty without a file. */
  readRecording(recordingPath: string): Promise<Uint8Array>;
  deleteRecording(recordingPath: string): Promise<void>;
}
