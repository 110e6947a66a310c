import { getDotPath, safeParse, type GenericSchema, type InferOutput } from 'valibot';

import { decodeUtf8 } from './bytes';
import { FileRefusedError } from './fileRefusal';
import { MAX_JSON_DEPTH } from './limits';

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (remainingDepth === 0) return true;
  return Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1));
}

export function parseJson(bytes: Uint8Array): unknown {
  let value: unknown;
  try {
    value = JSON.parse(decodeUtf8(bytes));
  } catch (error) {
    // Hermes reports excessive nesting as a stack overflow.
    throw new FileRefusedError(error instanceof RangeError ? 'tooDeep' : 'damaged', String(error));
  }
  if (exceedsDepth(value, MAX_JSON_DEPTH)) throw new FileRefusedError('tooDeep');
  return value;
}

export function parseOrRefuse<Schema extends GenericSchema>(
  schema: Schema,
  value: unknown,
): InferOutput<Schema> {
  const result = safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new FileRefusedError('damaged', `${getDotPath(issue)}: ${issue.message}`);
}
