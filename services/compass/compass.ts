export interface Compass {
  isAvailable(): Promise<boolean>;
  /**
   * Reports where the top of the screen points, in degrees clockwise from magnetic north. It uses
   * motion sensors only, never location. Returns the function that stops it.
   */
  watchHeading(onHeading: (magneticHeading: number) => void): () => void;
}
