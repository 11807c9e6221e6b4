import { forEachChunk } from '../scheduling';
import type { YieldControl } from '../types';
import type { DeltaColumn } from './packedTrack';

// A list is its length followed by its values. Each number is a base-128 varint, least significant
// group first. A value is 0 for null, and otherwise its zigzag code plus 1. Timestamps exceed 32
// bits, so the code uses arithmetic instead of bitwise operators.
const BASE = 128;
const MAX_VARINT_BYTE_COUNT = 8;

export async function encodeLists(
  lists: readonly DeltaColumn[],
  yieldControl: YieldControl,
): Promise<Uint8Array> {
  const varintCount = lists.reduce((count, list) => count + list.length + 1, 0);
  const bytes = new Uint8Array(varintCount * MAX_VARINT_BYTE_COUNT);
  let offset = 0;
  const writeVarint = (code: number) => {
    for (; code >= BASE; code = Math.floor(code / BASE)) bytes[offset++] = BASE + (code % BASE);
    bytes[offset++] = code;
  };
  for (const list of lists) {
    writeVarint(list.length);
    await forEachChunk(list.length, yieldControl, ({ start, end }) => {
      for (let index = start; index < end; index++) {
        const value = list[index];
        if (value === null) writeVarint(0);
        else writeVarint(value < 0 ? -2 * value : 2 * value + 1);
      }
    });
  }
  return bytes.slice(0, offset);
}

export async function decodeLists(
  bytes: Uint8Array,
  yieldControl: YieldControl,
): Promise<DeltaColumn[]> {
  let offset = 0;
  const readVarint = () => {
    let code = 0;
    for (let weight = 1; offset < bytes.length; weight *= BASE) {
      const byte = bytes[offset++];
      if (byte < BASE) return code + byte * weight;
      code += (byte - BASE) * weight;
    }
    throw new Error(`Stored track is truncated at byte ${offset}`);
  };
  const lists: DeltaColumn[] = [];
  while (offset < bytes.length) {
    const length = readVarint();
    if (length > bytes.length - offset) {
      throw new Error(`Stored track is truncated: a list at byte ${offset} has length ${length}`);
    }
    const list: DeltaColumn = [];
    await forEachChunk(length, yieldControl, ({ start, end }) => {
      for (let index = start; index < end; index++) {
        const code = readVarint();
        if (code === 0) list.push(null);
        else list.push(code % 2 === 0 ? -code / 2 : (code - 1) / 2);
      }
    });
    lists.push(list);
  }
  return lists;
}
