import { LinkError } from '@/lib/watch/linkError';
import type { ByteStream } from '@/lib/watch/messageChannel';
import type { WatchConnector } from '@/services/watch/streamWatchLink';

import { TEST_WATCH } from './fakeWatchLink';

/** What happens to one written message. */
export interface Transmission {
  /** 0 drops the message, and 2 repeats it. */
  copyCount: number;
  delayMs: number;
  chunkLength: number;
}

const FAULTLESS_TRANSMISSION: Transmission = { copyCount: 1, delayMs: 0, chunkLength: 1024 };

interface StreamEnd {
  onChunk?(chunk: string): void;
  onClose?(): void;
}

/** Connects a phone and a watch in memory, through timers. */
export class FakeWatchNetwork implements WatchConnector {
  isSupported = true;
  /** Each write takes the first of these. Without one, it arrives intact. */
  transmissions: Transmission[] = [];

  private resolveAccept?: (stream: ByteStream) => void;
  private ends: StreamEnd[] = [];

  async findDevices() {
    return [TEST_WATCH];
  }

  acceptStream = () => new Promise<ByteStream>((resolve) => (this.resolveAccept = resolve));

  async connect() {
    if (!this.resolveAccept) throw new LinkError('unreachable');
    const phoneEnd: StreamEnd = {};
    const watchEnd: StreamEnd = {};
    this.ends = [phoneEnd, watchEnd];
    this.resolveAccept(this.createStream(watchEnd, phoneEnd));
    this.resolveAccept = undefined;
    return this.createStream(phoneEnd, watchEnd);
  }

  disconnect() {
    for (const end of this.ends) end.onClose?.();
  }

  private createStream(localEnd: StreamEnd, remoteEnd: StreamEnd): ByteStream {
    return {
      write: async (text) => {
        const { copyCount, delayMs, chunkLength } =
          this.transmissions.shift() ?? FAULTLESS_TRANSMISSION;
        for (let copyNumber = 1; copyNumber <= copyCount; copyNumber++) {
          setTimeout(() => {
            for (let offset = 0; offset < text.length; offset += chunkLength) {
              remoteEnd.onChunk?.(text.slice(offset, offset + chunkLength));
            }
          }, delayMs * copyNumber);
        }
      },
      listen: (onChunk, onClose) => Object.assign(localEnd, { onChunk, onClose }),
      close: () => void setTimeout(() => remoteEnd.onClose?.(), 0),
    };
  }
}
