/** `stopped` covers a pause, a phone call and the start of another recording's playback. */
export type PlaybackEnd = 'finished' | 'stopped' | 'failed';

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnd(end: PlaybackEnd): void;
}

/** Plays the file at `uri` from `startMs`, and resolves to a function that frees the player. */
export type StartPlayback = (
  uri: string,
  startMs: number,
  listener: PlaybackListener,
) => Promise<() => void>;

export interface AudioPlayer {
  /** Stops any other playback, and returns a function that stops this one. `onEnd` is called once. */
  play(uri: string, startMs: number, listener: PlaybackListener): () => void;
  stop(): void;
}

export function createAudioPlayer(startPlayback: StartPlayback): AudioPlayer {
  let stopLatestPlayback: (() => void) | undefined;

  return {
    stop: () => stopLatestPlayback?.(),

    play(uri, startMs, listener) {
      stopLatestPlayback?.();
      let hasEnded = false;
      let releasePlayer: (() => void) | undefined;

      function endPlayback(end: PlaybackEnd) {
        if (hasEnded) return;
        hasEnded = true;
        releasePlayer?.();
        listener.onEnd(end);
      }
      function reportProgress(positionMs: number) {
        if (!hasEnded) listener.onProgress(positionMs);
      }

      startPlayback(uri, startMs, { onProgress: reportProgress, onEnd: endPlayback }).then(
        (release) => {
          if (hasEnded) release();
          else releasePlayer = release;
        },
        (error: unknown) => {
          console.warn(`Playing ${uri} failed`, error);
          endPlayback('failed');
        },
      );
      stopLatestPlayback = () => endPlayback('stopped');
      return stopLatestPlayback;
    },
  };
}
