import { SaxesParser } from 'saxes';

import { createMotionColumns, type LocationFix, type Recording } from '../samples';
import { continueImmediately } from '../scheduling';
import type { AnalysisOptions } from '../analyzeDrive';
import { GpxError } from './GpxError';
import { createTrackPoint, readPointElement, spreadRepeatedTimes } from './trackPoint';

export const MAX_GPX_SIZE_MB = 50;
const MAX_GPX_BYTE_COUNT = MAX_GPX_SIZE_MB * 1024 * 1024;
const CHUNK_BYTE_COUNT = 16 * 1024;

export interface GpxDocument {
  /** The name of the first track that has one. */
  name: string | null;
  /** The timed points of every track and segment. */
  recording: Recording;
}

export function assertGpxSize(byteCount: number): void {
  if (byteCount > MAX_GPX_BYTE_COUNT) {
    throw new GpxError(
      'tooLarge',
      `File has ${byteCount} bytes; the limit is ${MAX_GPX_SIZE_MB} MB`,
    );
  }
}

/** saxes expands no entity that a document declares, and reports each use of one as an error. */
function createGpxParser() {
  const content = { name: null as string | null, points: [] as LocationFix[] };
  // Prefixes are stripped rather than resolved, because loggers often leave them undeclared.
  const parser = new SaxesParser();
  const openNames: string[] = [];
  let point: LocationFix | null = null;
  let text = '';

  parser.on('error', (error) => {
    throw new GpxError('notXml', `File is not well-formed XML: ${error.message}`);
  });
  parser.on('opentag', ({ name, attributes }) => {
    const localName = name.slice(name.indexOf(':') + 1);
    if (openNames.length === 0 && localName !== 'gpx') {
      throw new GpxError('notGpx', `Root element is <${name}>; expected <gpx>`);
    }
    if (localName === 'trkpt') point = createTrackPoint(attributes);
    openNames.push(localName);
    text = '';
  });
  parser.on('text', (chunk) => (text += chunk));
  parser.on('cdata', (chunk) => (text += chunk));
  parser.on('closetag', () => {
    const localName = openNames.pop() ?? '';
    if (point && localName === 'trkpt') {
      content.points.push(point);
      point = null;
    } else if (point) readPointElement(point, localName, text);
    else if (localName === 'name' && openNames.at(-1) === 'trk')
      content.name ??= text.trim() || null;
  });
  return { parser, content };
}

function toRecording(points: LocationFix[]): Recording {
  if (points.length === 0) throw new GpxError('noTrackPoints', 'File has no <trkpt> element');
  const fixes = points.filter(({ t, lat, lon }) => Number.isFinite(t + lat + lon));
  if (fixes.length === 0) {
    const message = `None of the ${points.length} <trkpt> elements has a valid time and position`;
    throw new GpxError('noTimedPoints', message);
  }
  spreadRepeatedTimes(fixes);
  return {
    startedAt: fixes.reduce((first, { t }) => Math.min(first, t), Infinity),
    endedAt: fixes.reduce((last, { t }) => Math.max(last, t), -Infinity),
    fixes,
    motion: createMotionColumns(0),
  };
}

/** Reads GPX 1.0 or 1.1 in UTF-8. Rejects with GpxError when `bytes` hold no usable track. */
export async function readGpx(
  bytes: Uint8Array,
  { yieldControl = continueImmediately, onProgress }: AnalysisOptions = {},
): Promise<GpxDocument> {
  assertGpxSize(bytes.length);
  const { parser, content } = createGpxParser();
  const decoder = new TextDecoder();
  let hasContent = false;
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = Math.min(bytes.length, start + CHUNK_BYTE_COUNT);
    const chunk = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    // XML forbids blank space before its declaration, but some exporters write it.
    const xml: string = hasContent ? chunk : chunk.trimStart();
    hasContent ||= xml !== '';
    parser.write(xml);
    onProgress?.(end / bytes.length);
    await yieldControl();
  }
  parser.close();
  return { name: content.name, recording: toRecording(content.points) };
}
