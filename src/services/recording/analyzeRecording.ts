import { analyzeDrive } from '../../analysis/analyzeDrive';
import { previewDrive } from '../../analysis/previewDrive';
import type { Recording } from '../../analysis/samples';
import type { DriveAnalysis, YieldControl } from '../../analysis/types';
import type { SampleRepository } from '../../db/sampleRepository';
import type { UnsavedRecording } from '../../models/recording';

export type RecordingPreview = Awaited<ReturnType<typeof previewDrive>>;

/** The share of the progress bar for reading the samples, and again for storing the drive. */
const STORAGE_PROGRESS = 0.15;

async function readLocations(
  samples: SampleRepository,
  { id, startedAtMs, stoppedAtMs }: UnsavedRecording,
  yieldControl: YieldControl,
): Promise<Omit<Recording, 'motion'>> {
  const fixes = await samples.readFixes(id, yieldControl);
  return { startedAt: startedAtMs, endedAt: stoppedAtMs ?? startedAtMs, fixes };
}

/** The distance and route for the save sheet, which need no motion samples. */
export async function previewRecording(
  samples: SampleRepository,
  recording: UnsavedRecording,
  yieldControl: YieldControl,
): Promise<RecordingPreview> {
  return previewDrive(await readLocations(samples, recording, yieldControl), yieldControl);
}

export async function analyzeRecording(
  samples: SampleRepository,
  recording: UnsavedRecording,
  yieldControl: YieldControl,
  onProgress: (progress: number) => void,
): Promise<DriveAnalysis> {
  const locations = await readLocations(samples, recording, yieldControl);
  const motion = await samples.readMotion(recording.id, yieldControl);
  onProgress(STORAGE_PROGRESS);
  return analyzeDrive(
    { ...locations, motion },
    {
      yieldControl,
      onProgress: (progress) =>
        onProgress(STORAGE_PROGRESS + progress * (1 - 2 * STORAGE_PROGRESS)),
    },
  );
}
