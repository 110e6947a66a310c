export interface Haptics {
  play(event: 'tick' | 'add' | 'drag' | 'refusal'): void;
}
