import * as v from 'valibot';

import { createTaskQueue } from '@/lib/async/createTaskQueue';

import { createFrameDecoder, encodeFrame } from './framing';
import { LinkError, type LinkFailure } from './linkError';
import { PROTOCOL_VERSION, type Message, type Refusal } from './protocol';

export const RESPONSE_TIMEOUT_MS = 15_000;

/** One connection. Each character of its text is one ASCII byte, and chunks have any length. */
export interface ByteStream {
  write(text: string): Promise<void>;
  /** Called once, directly after the stream has opened. */
  listen(onChunk: (chunk: string) => void, onClose: () => void): void;
  close(): void;
}

export interface MessageChannel<OutgoingRequest> {
  /** Resolves when the peer acknowledges `body`, and rejects with a `LinkError` otherwise. */
  sendRequest(body: OutgoingRequest): Promise<void>;
  close(): void;
  whenClosed: Promise<void>;
}

/**
 * Requests and responses over `stream`, one outgoing request at a time. `handleRequest` resolves
 * once the request is stored, or to a refusal. A request without a response closes the channel.
 */
export function createMessageChannel<IncomingRequest, OutgoingRequest>(
  stream: ByteStream,
  requestSchema: v.GenericSchema<unknown, IncomingRequest>,
  handleRequest: (request: IncomingRequest) => Promise<Refusal | undefined>,
): MessageChannel<OutgoingRequest> {
  const decodeChunk = createFrameDecoder();
  const enqueue = createTaskQueue();
  let isClosed = false;
  let lastOutgoingId = 0;
  let lastIncomingId = 0;
  let settleRequest: ((failure?: LinkFailure) => void) | undefined;
  let resolveClosed: () => void;
  const whenClosed = new Promise<void>((resolve) => (resolveClosed = resolve));

  function close() {
    if (isClosed) return;
    isClosed = true;
    stream.close();
    resolveClosed();
    settleRequest?.('unreachable');
  }

  function writeMessage(message: Message) {
    if (!isClosed) stream.write(encodeFrame(message)).catch(close);
  }

  async function getRefusal(version: number, body: unknown): Promise<Refusal | undefined> {
    const result = v.safeParse(requestSchema, body, { abortEarly: true });
    if (version !== PROTOCOL_VERSION || !result.success) return 'incompatible';
    return handleRequest(result.output).catch(() => 'storageFailed');
  }

  async function handleMessage(message: Message) {
    if (isClosed) return;
    const { id } = message;
    if (message.type === 'response') {
      if (id === lastOutgoingId) settleRequest?.(message.refusal);
      return;
    }
    // A repeated or late request would replace newer data.
    if (id <= lastIncomingId) return;
    lastIncomingId = id;
    writeMessage({
      type: 'response',
      id,
      refusal: await getRefusal(message.version, message.body),
    });
  }

  async function exchangeMessages(body: OutgoingRequest) {
    if (isClosed) throw new LinkError('unreachable');
    const timeout = setTimeout(close, RESPONSE_TIMEOUT_MS);
    const failure = await new Promise<LinkFailure | undefined>((resolve) => {
      settleRequest = resolve;
      lastOutgoingId += 1;
      writeMessage({ type: 'request', id: lastOutgoingId, version: PROTOCOL_VERSION, body });
    });
    clearTimeout(timeout);
    if (failure) throw new LinkError(failure);
  }

  stream.listen((chunk) => {
    for (const message of decodeChunk(chunk)) void handleMessage(message);
  }, close);

  return { sendRequest: (body) => enqueue(() => exchangeMessages(body)), close, whenClosed };
}
