import { writeFileSync } from 'node:fs';
import path from 'node:path';

export function writeAsset(fileName: string, bytes: Uint8Array, maxByteCount: number): void {
  if (bytes.length > maxByteCount) {
    throw new Error(`${fileName} has ${bytes.length} bytes, above maxByteCount ${maxByteCount}`);
  }
  writeFileSync(path.join(__dirname, '../../assets', fileName), bytes);
  console.log(`Wrote assets/${fileName}: ${bytes.length} bytes`);
}
