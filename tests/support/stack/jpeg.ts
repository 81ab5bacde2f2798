import { randomBytes } from 'node:crypto';

import { encode } from 'jpeg-js';

const EDGE_PIXELS = 32;
const CHANNEL_COUNT = 4;

/** Returns a unique, decodable JPEG. Zeros after its end marker pad it to `sizeBytes`. */
export function createJpegBytes(sizeBytes = 20_000): Buffer {
  const pixels = randomBytes(EDGE_PIXELS * EDGE_PIXELS * CHANNEL_COUNT);
  const { data } = encode({ data: pixels, width: EDGE_PIXELS, height: EDGE_PIXELS });
  return Buffer.concat([data, Buffer.alloc(sizeBytes - data.length)]);
}
