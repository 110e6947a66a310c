import fc from 'fast-check';
import * as v from 'valibot';

import { buildItems, buildList, buildOperationContext, TEST_NOW } from '@/test/builders';

import { createWatchPayload } from '../createWatchPayload';
import { createFrameDecoder, encodeFrame } from '../framing';
import { mergeWatchChanges } from '../mergeWatchChanges';
import { createMessageChannel, RESPONSE_TIMEOUT_MS } from '../messageChannel';
import { phoneRequestSchema, watchRequestSchema, type Message } from '../protocol';
import { retainLists, storeList } from '../replica';

const list = buildList();
const items = buildItems(list, ['Tent', 'Café']);
const payload = createWatchPayload(list, items, TEST_NOW);
const VALID_BODIES = [
  { type: 'storeList', payload },
  { type: 'retainLists', listIds: [list.id] },
  {
    type: 'mergeChanges',
    changes: [{ listId: list.id, itemId: items[0]!.id, state: 'completed', revision: 1 }],
  },
];

/** A channel that handles the requests of both sides, with the real merge and replica functions. */
function openChannel() {
  const decodeChunk = createFrameDecoder();
  const writtenMessages: Message[] = [];
  const listen = jest.fn();
  const schema = v.union([phoneRequestSchema, watchRequestSchema]);
  const handleRequest = jest.fn(async (request: v.InferOutput<typeof schema>) => {
    const replica = { lists: [payload], changes: [] };
    if (request.type === 'storeList') storeList(replica, request.payload);
    else if (request.type === 'retainLists') retainLists(replica, request.listIds);
    else mergeWatchChanges(buildOperationContext({ lists: [list], items }), request.changes);
    return undefined;
  });
  const write = async (text: string) => void writtenMessages.push(...decodeChunk(text));
  const channel = createMessageChannel({ write, listen, close: jest.fn() }, schema, handleRequest);

  async function receiveText(text: string) {
    listen.mock.calls[0][0](text);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { channel, handleRequest, writtenMessages, receiveText };
}

function encodeRequest(body: unknown, id = 1, version = 1) {
  return encodeFrame({ type: 'request', id, version, body });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a repeated request is handled once', async () => {
  const { handleRequest, receiveText } = openChannel();

  await receiveText(encodeRequest(VALID_BODIES[0]).repeat(2));

  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('a request of another protocol version is refused as incompatible', async () => {
  const { writtenMessages, receiveText } = openChannel();

  await receiveText(encodeRequest(VALID_BODIES[0], 1, 2));

  expect(writtenMessages).toEqual([{ type: 'response', id: 1, refusal: 'incompatible' }]);
});

test('a request without a response rejects as unreachable after the timeout', async () => {
  const result = openChannel()
    .channel.sendRequest({})
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);

  expect(await result).toMatchObject({ failure: 'unreachable' });
});

describe('mutated messages', () => {
  const PROPERTY_OPTIONS = { seed: 2027, numRuns: 1000 };
  const JSON_SCALAR_PATTERN = /(?<=[:[])("[^"]*"|\d+)/g;

  const validFrameArbitrary = fc.constantFrom(
    ...VALID_BODIES.map((body) => encodeRequest(body)),
    encodeFrame({ type: 'response', id: 1 }),
  );
  const splicedFrameArbitrary = fc
    .tuple(validFrameArbitrary, fc.nat(400), fc.nat(20), fc.string({ unit: 'binary' }))
    .map(
      ([frame, index, count, text]) => frame.slice(0, index) + text + frame.slice(index + count),
    );
  const replacedValueArbitrary = fc
    .tuple(validFrameArbitrary, fc.nat(), fc.oneof(fc.json(), fc.constant('"__proto__"')))
    .map(([frame, number, json]) => {
      const matches = [...frame.matchAll(JSON_SCALAR_PATTERN)];
      const match = matches[number % matches.length]!;
      return frame.slice(0, match.index) + json + frame.slice(match.index + match[0].length);
    });
  const mutatedFrameArbitrary = fc.oneof(splicedFrameArbitrary, replacedValueArbitrary);

  test('never make a handler throw, and the next valid request is acknowledged', () =>
    fc.assert(
      fc.asyncProperty(mutatedFrameArbitrary, async (frame) => {
        const { writtenMessages, receiveText } = openChannel();
        const id = Number.MAX_SAFE_INTEGER;

        await receiveText(frame);
        await receiveText(`\n${encodeRequest(VALID_BODIES[0], id)}`);

        expect(JSON.stringify(writtenMessages)).not.toContain('storageFailed');
        expect(writtenMessages).toContainEqual({ type: 'response', id });
      }),
      PROPERTY_OPTIONS,
    ));

  test('never keep a request pending beyond the timeout', () =>
    fc.assert(
      fc.asyncProperty(mutatedFrameArbitrary, async (frame) => {
        const { channel, receiveText } = openChannel();
        const onSettled = jest.fn();
        channel.sendRequest({}).then(onSettled, onSettled);
        await jest.advanceTimersByTimeAsync(0);

        await receiveText(frame);
        await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);

        expect(onSettled).toHaveBeenCalledTimes(1);
      }),
      PROPERTY_OPTIONS,
    ));
});
