import * as v from 'valibot';

import { messageSchema, type Message } from './protocol';

/** In bytes. The largest payload that the protocol allows fits, even with all text escaped. */
export const MAX_FRAME_LENGTH = 512 * 1024;
const FRAME_DELIMITER = '\n';

/** One line of JSON, all ASCII, so that a stream may split it at any byte. */
export function encodeFrame(message: Message): string {
  const json = JSON.stringify(message).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return json + FRAME_DELIMITER;
}

/**
 * Returns a function that takes the next chunk of a stream and returns the messages that it
 * completes. An invalid or oversized frame is discarded, and decoding resumes after it.
 */
export function createFrameDecoder(): (chunk: string) => Message[] {
  /** Undefined while the rest of an oversized frame is being skipped. */
  let partialFrame: string | undefined = '';

  return (chunk) => {
    const messages: Message[] = [];
    chunk.split(FRAME_DELIMITER).forEach((part, index) => {
      if (index > 0) {
        const message = partialFrame && parseFrame(partialFrame);
        if (message) messages.push(message);
        partialFrame = '';
      }
      if (partialFrame === undefined) return;
      const isOversized = partialFrame.length + part.length > MAX_FRAME_LENGTH;
      partialFrame = isOversized ? undefined : partialFrame + part;
    });
    return messages;
  };
}

const frameSchema = v.pipe(v.string(), v.parseJson(), messageSchema);

function parseFrame(frame: string): Message | undefined {
  const result = v.safeParse(frameSchema, frame, { abortEarly: true });
  return result.success ? result.output : undefined;
}
