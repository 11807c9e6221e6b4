import { analyzeDrive } from '../../analysis/analyzeDrive';
import { GpxError, type GpxProblem } from '../../analysis/gpx/GpxError';
import { assertGpxSize, readGpx } from '../../analysis/gpx/readGpx';
import type { LocationFix } from '../../analysis/samples';
import { forEachChunk } from '../../analysis/scheduling';
import type { DriveSummary, YieldControl } from '../../analysis/types';
import { MAX_TITLE_LENGTH, type DriveRecord } from '../../models/drive';
import type { PickedDocument } from '../../platform/files';
import type { AccountServices } from '../account/createAccountServices';
import { CancellationError, createYieldControl } from '../createYieldControl';
import { classifyFailure, type RecordingFailure } from '../recording/recordingFailure';

/** Parsing takes about this share of an import's time. */
const READ_PROGRESS = 0.6;
/** The server refuses a drive that starts more than a day ahead of its clock. */
const MAX_CLOCK_SKEW_MS = 24 * 3600 * 1000;

export type ImportProblem =
  GpxProblem | RecordingFailure | 'unreadable' | 'noMovement' | 'invalidDate';
export type ImportedDrive = DriveSummary & Pick<DriveRecord, 'id' | 'title' | 'timeZone'>;

export type ImportResult =
  | { status: 'imported'; drive: ImportedDrive }
  | { status: 'duplicate' | 'cancelled' }
  | { status: 'failed'; problem: ImportProblem };

interface ImportOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** The points identify a file, so that a copy with another name or line ending is recognised. */
async function encodePoints(fixes: readonly LocationFix[], yieldControl: YieldControl) {
  const values = new Float64Array(3 * fixes.length);
  await forEachChunk(fixes.length, yieldControl, ({ start, end }) => {
    for (let index = start; index < end; index++) {
      values.set([fixes[index].t, fixes[index].lat, fixes[index].lon], 3 * index);
    }
  });
  return new Uint8Array(values.buffer);
}

/** The limit counts code points, and cutting between them leaves no half of a surrogate pair. */
function toTitle(trackName: string | null): string | null {
  if (trackName === null) return null;
  return Array.from(trackName.replace(/\s+/g, ' ')).slice(0, MAX_TITLE_LENGTH).join('').trim();
}

async function importDocument(
  { device, drives }: AccountServices,
  document: PickedDocument,
  { signal, onProgress }: ImportOptions,
): Promise<ImportResult> {
  const yieldControl = createYieldControl(signal);
  await yieldControl();
  assertGpxSize(document.sizeBytes);
  const bytes = await document.readBytes().catch(() => null);
  if (!bytes) return { status: 'failed', problem: 'unreadable' };
  const { name, recording } = await readGpx(bytes, {
    yieldControl,
    onProgress: (fraction) => onProgress?.(READ_PROGRESS * fraction),
  });

  const importHash = await device.crypto.computeSha256(
    await encodePoints(recording.fixes, yieldControl),
  );
  if (await drives.hasImportHash(importHash)) return { status: 'duplicate' };
  const analysis = await analyzeDrive(recording, {
    yieldControl,
    onProgress: (fraction) => onProgress?.(READ_PROGRESS + (1 - READ_PROGRESS) * fraction),
  });
  const { summary } = analysis;
  if (summary.distanceM === 0) return { status: 'failed', problem: 'noMovement' };
  const latestTimeMs = device.clock.getTimeMs() + MAX_CLOCK_SKEW_MS;
  if (Date.parse(summary.startedAt) < 0 || Date.parse(summary.endedAt) > latestTimeMs) {
    return { status: 'failed', problem: 'invalidDate' };
  }

  const fields = {
    id: device.crypto.createUuid(),
    title: toTitle(name),
    timeZone: device.clock.getTimeZone(),
  };
  await drives.saveDrive({
    ...fields,
    analysis,
    importHash,
    carId: null,
    audience: 'private',
    source: 'imported',
  });
  return { status: 'imported', drive: { ...summary, ...fields } };
}

/** Imports one file as one private drive. Never rejects: a failure is part of the result. */
export async function importGpxFile(
  account: AccountServices,
  document: PickedDocument,
  options: ImportOptions = {},
): Promise<ImportResult> {
  try {
    return await importDocument(account, document, options);
  } catch (error) {
    if (error instanceof CancellationError) return { status: 'cancelled' };
    const problem = error instanceof GpxError ? error.problem : classifyFailure(error);
    return { status: 'failed', problem };
  }
}
