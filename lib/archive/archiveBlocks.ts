import { deflateSync, Inflate } from 'fflate';
import * as v from 'valibot';

import { countSchema } from '@/lib/appFile/valueSchemas';
import { concatBytes, decodeUtf8, encodeUtf8, type ByteSource } from '@/lib/files/bytes';
import { computeChecksum, verifyChecksum } from '@/lib/files/checksum';
import type { Cryptography } from '@/lib/files/cryptography';
import { decryptWithKey } from '@/lib/files/encryptionKey';
import { FileRefusedError } from '@/lib/files/fileRefusal';
import { MAX_UNPACKED_BLOCK_BYTE_COUNT } from '@/lib/files/limits';
import { parseJson, parseOrRefuse } from '@/lib/files/parseJson';
import type { Item } from '@/lib/model/item';

// The container: a signature line, blocks, and a trailer that locates the manifest block.
// It is not ZIP, because a streamed ZIP entry ends at a marker that an attachment may contain, and
// because each block must be small enough to hash and encrypt with one native call.

const SIGNATURE = 'PUFFLING-ARCHIVE\n';
const ARCHIVE_VERSION = 1;
/** The trailer is JSON, padded with spaces to this length, followed by the signature. */
const TRAILER_BYTE_COUNT = 256;
/** Deflate expands at most about 1,000 times, so one slice unpacks to at most 16 MB. */
const INFLATE_SLICE_BYTE_COUNT = 16_384;

export const blockSchema = v.object({
  offset: countSchema,
  byteCount: countSchema,
  unpackedByteCount: countSchema,
  checksum: v.string(),
  /** Lets a later archive find a block with the same items. Only item blocks have it. */
  unpackedChecksum: v.optional(v.string()),
});
export type Block = v.InferOutput<typeof blockSchema>;

const trailerSchema = v.object({
  version: v.literal(ARCHIVE_VERSION),
  isEncrypted: v.boolean(),
  manifest: blockSchema,
});

export function hasArchiveSignature(firstBytes: Uint8Array): boolean {
  return decodeUtf8(firstBytes.subarray(0, SIGNATURE.length)) === SIGNATURE;
}

/** Resolves to the deflated form of the JSON with `unpackedChecksum`, if an earlier archive has it. */
export type FindDeflatedItems = (unpackedChecksum: string) => Promise<Uint8Array | undefined>;

export type BlockWriter = Awaited<ReturnType<typeof startBlockWriter>>;

export async function startBlockWriter(
  appendChunk: (chunk: Uint8Array) => Promise<void>,
  cryptography: Cryptography,
  key: Uint8Array | undefined,
  findDeflatedItems?: FindDeflatedItems,
) {
  await appendChunk(encodeUtf8(SIGNATURE));
  let offset = SIGNATURE.length;

  async function writeBytes(bytes: Uint8Array, unpackedByteCount = bytes.length): Promise<Block> {
    const storedBytes = key ? await cryptography.encrypt(bytes, key) : bytes;
    const checksum = await computeChecksum(storedBytes, cryptography);
    const block = { offset, byteCount: storedBytes.length, unpackedByteCount, checksum };
    await appendChunk(storedBytes);
    offset += storedBytes.length;
    return block;
  }

  async function writeItems(items: readonly Item[]): Promise<Block> {
    const bytes = encodeUtf8(JSON.stringify(items));
    const unpackedChecksum = await computeChecksum(bytes, cryptography);
    const deflatedBytes = (await findDeflatedItems?.(unpackedChecksum)) ?? deflateBytes(bytes);
    return { ...(await writeBytes(deflatedBytes, bytes.length)), unpackedChecksum };
  }

  async function finish(manifest: unknown): Promise<void> {
    const bytes = encodeUtf8(JSON.stringify(manifest));
    const trailer: v.InferOutput<typeof trailerSchema> = {
      version: ARCHIVE_VERSION,
      isEncrypted: key !== undefined,
      manifest: await writeBytes(deflateBytes(bytes), bytes.length),
    };
    await appendChunk(encodeUtf8(JSON.stringify(trailer).padEnd(TRAILER_BYTE_COUNT) + SIGNATURE));
  }

  return { writeBytes, writeItems, finish };
}

/** Without a JIT, higher levels cost much time for little gain. */
function deflateBytes(bytes: Uint8Array): Uint8Array {
  return deflateSync(bytes, { level: 1 });
}

export type BlockReader = Awaited<ReturnType<typeof openBlockReader>>;

export async function openBlockReader(
  source: ByteSource,
  cryptography: Cryptography,
  key: Uint8Array | undefined,
) {
  const { isEncrypted, manifest: manifestBlock } = await readTrailer(source);

  async function readVerifiedBytes(block: Block): Promise<Uint8Array> {
    if (Math.max(block.byteCount, block.unpackedByteCount) > MAX_UNPACKED_BLOCK_BYTE_COUNT) {
      throw new FileRefusedError('unpacksTooLarge');
    }
    if (block.offset + block.byteCount > source.byteCount) {
      throw new FileRefusedError('damaged', `Block at offset ${block.offset} is past the end`);
    }
    const storedBytes = await source.read(block.offset, block.byteCount);
    await verifyChecksum(storedBytes, block.checksum, cryptography);
    return storedBytes;
  }

  async function readBytes(block: Block): Promise<Uint8Array> {
    const storedBytes = await readVerifiedBytes(block);
    return isEncrypted ? decryptWithKey(storedBytes, key, cryptography) : storedBytes;
  }

  async function readJson<Schema extends v.GenericSchema>(block: Block, schema: Schema) {
    const bytes = inflateWithin(await readBytes(block), block.unpackedByteCount);
    return parseOrRefuse(schema, parseJson(bytes));
  }

  return { manifestBlock, readVerifiedBytes, readBytes, readJson };
}

async function readTrailer({ byteCount, read }: ByteSource) {
  if (!hasArchiveSignature(await read(0, SIGNATURE.length))) {
    throw new FileRefusedError('notAppFile');
  }
  const endByteCount = TRAILER_BYTE_COUNT + SIGNATURE.length;
  const endBytes = await read(Math.max(byteCount - endByteCount, 0), endByteCount);
  if (!hasArchiveSignature(endBytes.subarray(TRAILER_BYTE_COUNT))) {
    throw new FileRefusedError('truncated');
  }
  const json = parseJson(endBytes.subarray(0, TRAILER_BYTE_COUNT));
  const { version } = parseOrRefuse(v.object({ version: v.number() }), json);
  if (version > ARCHIVE_VERSION) throw new FileRefusedError('newerVersion');
  return parseOrRefuse(trailerSchema, json);
}

/** Stops as soon as the output exceeds `maxByteCount`, so a false size cannot exhaust memory. */
function inflateWithin(bytes: Uint8Array, maxByteCount: number): Uint8Array {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const inflate = new Inflate((chunk) => {
    byteCount += chunk.length;
    chunks.push(chunk);
  });
  for (let start = 0; start < bytes.length; start += INFLATE_SLICE_BYTE_COUNT) {
    const end = start + INFLATE_SLICE_BYTE_COUNT;
    try {
      inflate.push(bytes.subarray(start, end), end >= bytes.length);
    } catch (error) {
      throw new FileRefusedError('damaged', String(error));
    }
    if (byteCount > maxByteCount) throw new FileRefusedError('unpacksTooLarge');
  }
  return concatBytes(chunks);
}
