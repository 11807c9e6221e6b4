import { createMotionColumns, type LocationFix, type MotionColumns } from '../analysis/samples';
import type { YieldControl } from '../analysis/types';
import type { UnsavedRecording } from '../models/recording';
import type { Database } from './database';
import { decodeMotionBlock, MOTION_SAMPLE_BYTE_COUNT } from './motionBlock';
import { hasRow, insertRows } from './statements';

/** Small enough that reading one page never blocks the JS thread noticeably. */
const PAGE_ROW_COUNT = 500;

export interface SampleBatch {
  fixes: LocationFix[];
  motionBlock: { endT: number; samples: Uint8Array } | null;
}

export interface SampleRepository {
  /** One commit. Known fixes are skipped. Resolves to false when the recording no longer exists. */
  appendBatches(recordingId: string, batches: readonly SampleBatch[]): Promise<boolean>;
  /** The time of the newest sample up to `nowMs`, or the start when there is none. */
  getLastSampleTimeMs(recording: UnsavedRecording, nowMs: number): Promise<number>;
  readFixes(recordingId: string, yieldControl: YieldControl): Promise<LocationFix[]>;
  readMotion(recordingId: string, yieldControl: YieldControl): Promise<MotionColumns>;
}

export function createSampleRepository(database: Database): SampleRepository {
  return {
    appendBatches: (recordingId, batches) =>
      database.runTransaction(async (transaction) => {
        if (!(await hasRow(transaction, 'recordings', { id: recordingId }))) return false;
        for (const { fixes, motionBlock } of batches) {
          const fixRows = fixes.map((fix) => ({ recordingId, ...fix }));
          await insertRows(transaction, 'recording_fixes', fixRows, 'IGNORE');
          const blockRows = motionBlock ? [{ recordingId, ...motionBlock }] : [];
          await insertRows(transaction, 'recording_motion_blocks', blockRows);
        }
        return true;
      }),

    async getLastSampleTimeMs({ id, startedAtMs }, nowMs) {
      const rows = await database.selectRows<{ t: number | null }>(
        `SELECT MAX(t) AS t FROM recording_fixes WHERE recordingId = ?1 AND t <= ?2
         UNION ALL
         SELECT MAX(endT) FROM recording_motion_blocks WHERE recordingId = ?1 AND endT <= ?2`,
        [id, nowMs],
      );
      return Math.max(startedAtMs, ...rows.map(({ t }) => t ?? startedAtMs));
    },

    async readFixes(recordingId, yieldControl) {
      const fixes: LocationFix[] = [];
      let page: LocationFix[];
      do {
        page = await database.selectRows<LocationFix>(
          `SELECT t, lat, lon, altM, speedMs, headingDeg, accuracyM FROM recording_fixes
           WHERE recordingId = ? AND t > ? ORDER BY t LIMIT ?`,
          [recordingId, fixes.at(-1)?.t ?? 0, PAGE_ROW_COUNT],
        );
        fixes.push(...page);
        await yieldControl();
      } while (page.length === PAGE_ROW_COUNT);
      return fixes;
    },

    async readMotion(recordingId, yieldControl) {
      const [{ byteCount }] = await database.selectRows<{ byteCount: number }>(
        'SELECT TOTAL(LENGTH(samples)) AS byteCount FROM recording_motion_blocks WHERE recordingId = ?',
        [recordingId],
      );
      const columns = createMotionColumns(byteCount / MOTION_SAMPLE_BYTE_COUNT);
      let sampleIndex = 0;
      let page: { id: number; samples: Uint8Array }[] = [];
      do {
        page = await database.selectRows(
          `SELECT id, samples FROM recording_motion_blocks
           WHERE recordingId = ? AND id > ? ORDER BY id LIMIT ?`,
          [recordingId, page.at(-1)?.id ?? 0, PAGE_ROW_COUNT],
        );
        for (const { samples } of page) {
          sampleIndex += decodeMotionBlock(samples, columns, sampleIndex);
        }
        await yieldControl();
      } while (page.length === PAGE_ROW_COUNT);
      return columns;
    },
  };
}
