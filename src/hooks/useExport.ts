import { useEffect, useRef, useState } from 'react';

import { exportAccount, shareExport, type ExportFile } from '../services/export/exportAccount';
import type { ExportProgress } from '../services/export/exportContext';
import { ExportError, type ExportFailure } from '../services/export/ExportError';
import { useFormatters } from './useFormatters';
import { useAccountServices } from './useServices';

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; progress: ExportProgress | null }
  | { status: 'finished'; file: ExportFile; isSharing: boolean; hasShareFailed: boolean }
  | { status: 'failed'; failure: ExportFailure };

interface ExportControls {
  state: ExportState;
  /** Builds the file, then opens the share sheet. */
  startExport(): Promise<void>;
  cancelExport(): void;
  shareFile(file: ExportFile): Promise<void>;
}

/** A running export is cancelled when its screen closes. */
export function useExport(): ExportControls {
  const account = useAccountServices();
  const format = useFormatters();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function shareFile(file: ExportFile): Promise<void> {
    setState({ status: 'finished', file, isSharing: true, hasShareFailed: false });
    const hasShareFailed = await shareExport(account, file).then(
      () => false,
      () => true,
    );
    setState({ status: 'finished', file, isSharing: false, hasShareFailed });
  }

  async function startExport(): Promise<void> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    setState({ status: 'running', progress: null });
    try {
      const file = await exportAccount(account, {
        signal,
        getDriveTitle: format.driveTitle,
        onProgress: (progress) => !signal.aborted && setState({ status: 'running', progress }),
      });
      if (!signal.aborted) await shareFile(file);
    } catch (error) {
      if (signal.aborted) return;
      const failure =
        error instanceof ExportError ? error.failure : ({ reason: 'unexpected' } as const);
      setState({ status: 'failed', failure });
    }
  }

  function cancelExport(): void {
    controller.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startExport, cancelExport, shareFile };
}
