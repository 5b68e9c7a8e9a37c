import { setImmediate as nextTurn } from 'node:timers/promises';

/** A file a piece at a time, letting other requests run in between. */
export async function* slices(bytes: Buffer, size: number): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += size) {
    yield bytes.subarray(start, start + size);
    await nextTurn();
  }
}
