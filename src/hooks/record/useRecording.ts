import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { UnsavedRecording } from '../../models/recording';
import type { RecordingPreview } from '../../services/recording/analyzeRecording';
import type { RecordingFailure } from '../../services/recording/recordingFailure';
import type { RecordingService } from '../../services/recording/RecordingService';
import type { RecordingState } from '../../services/recording/recordingState';
import { isSignalLost } from '../../services/recording/SampleCollector';
import { useAccountServices } from '../useServices';
import { useClockValue } from './useClockValue';

export function useRecordingService(): RecordingService {
  return useAccountServices().recording;
}

export function useRecordingState<Value>(select: (state: RecordingState) => Value): Value {
  return useStore(useRecordingService().store, select);
}

export function useWriteFailure(): RecordingFailure | null {
  return useStore(useRecordingService().collector.store, (state) => state.writeFailure);
}

export function useIsSignalLost(): boolean {
  const { store } = useRecordingService().collector;
  return useClockValue(useCallback((nowMs) => isSignalLost(store.getState(), nowMs), [store]));
}

export function useElapsedTimeS({ startedAtMs, stoppedAtMs }: UnsavedRecording): number {
  const getElapsedTimeS = useCallback(
    (nowMs: number) => Math.max(0, Math.floor(((stoppedAtMs ?? nowMs) - startedAtMs) / 1000)),
    [startedAtMs, stoppedAtMs],
  );
  const elapsedTimeS = useClockValue(getElapsedTimeS);
  return stoppedAtMs === null ? elapsedTimeS : getElapsedTimeS(stoppedAtMs);
}

/** Undefined until it is computed. Saving never waits for it. */
export function useRecordingPreview(recording: UnsavedRecording): RecordingPreview | undefined {
  const service = useRecordingService();
  return useQuery({
    queryKey: ['local', 'recordingPreview', recording.id, recording.stoppedAtMs],
    queryFn: () => service.getPreview(recording),
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}
