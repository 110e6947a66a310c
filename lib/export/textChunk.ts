/** A part of an exported file. Input is handled between two parts. */
export interface TextChunk {
  text: string;
  /** The share of the file that is complete with this part, up to 1. */
  fraction: number;
}
