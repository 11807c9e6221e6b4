import type JSZip from 'jszip';

import type { YieldControl } from '../types';

/**
 * Reads a jszip stream, awaiting `yieldControl` after each chunk. jszip schedules its work with
 * setImmediate, which is a microtask in React Native, so it would otherwise block until it ends.
 */
export function readStream<Chunk>(
  stream: JSZip.JSZipStreamHelper<Chunk>,
  yieldControl: YieldControl,
  onChunk: (chunk: Chunk, fraction: number) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let isYielding = false;
    let hasFailed = false;
    const fail = (error: unknown) => {
      hasFailed = true;
      stream.pause();
      reject(error);
    };
    const resume = () => {
      isYielding = false;
      if (!hasFailed) stream.resume();
    };
    const handleChunk = (chunk: Chunk, { percent }: JSZip.JSZipMetadata) => {
      if (hasFailed) return;
      try {
        onChunk(chunk, percent / 100);
      } catch (error) {
        return fail(error);
      }
      // One input block can emit several chunks before the pause takes effect.
      if (isYielding) return;
      isYielding = true;
      stream.pause();
      yieldControl().then(resume, fail);
    };
    stream.on('data', handleChunk).on('error', fail).on('end', resolve).resume();
  });
}

export function createZipStream(zip: JSZip): JSZip.JSZipStreamHelper<Uint8Array> {
  return zip.generateInternalStream({
    type: 'uint8array',
    compression: 'DEFLATE',
    // Level 6 takes several times as long in an interpreter, for a slightly smaller file.
    compressionOptions: { level: 1 },
    // Otherwise jszip emits nothing, and so never pauses, until an entry is complete.
    streamFiles: true,
  });
}

export async function generateZipBytes(
  zip: JSZip,
  yieldControl: YieldControl,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await readStream(createZipStream(zip), yieldControl, (chunk) => chunks.push(chunk));
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
