import { useEffect, useRef, useState } from 'react';

import type { PickedDocument } from '../platform/files';
import { importGpxFile, type ImportResult } from '../services/import/importGpxFile';
import { reportBackgroundError } from '../services/reportBackgroundError';
import { useAccountServices } from './useServices';

export interface ImportItem {
  id: string;
  fileName: string;
  state: ImportResult | { status: 'waiting' } | { status: 'reading'; progress: number };
}

interface ImportControls {
  /** The files of the latest pick come first. */
  items: ImportItem[];
  importedCount: number;
  phase: 'idle' | 'picking' | 'pickerFailed' | 'importing';
  pickFiles(): Promise<void>;
  /** Drives that are already imported stay. */
  cancelImport(): void;
}

/** Progress is shown in steps, so that a large file does not re-render the list for each chunk. */
const PROGRESS_STEP_COUNT = 25;

/** Imports picked files one after another. A running import is cancelled when its screen closes. */
export function useImport(): ImportControls {
  const account = useAccountServices();
  const [items, setItems] = useState<ImportItem[]>([]);
  const [phase, setPhase] = useState<ImportControls['phase']>('idle');
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function importFile(id: string, document: PickedDocument, signal: AbortSignal) {
    const setItemState = (state: ImportItem['state']) =>
      setItems((current) => current.map((item) => (item.id === id ? { ...item, state } : item)));
    let shownStep = -1;
    const onProgress = (progress: number) => {
      const step = Math.floor(progress * PROGRESS_STEP_COUNT);
      if (step > shownStep) setItemState({ status: 'reading', progress });
      shownStep = step;
    };
    setItemState(await importGpxFile(account, document, { signal, onProgress }));
  }

  async function pickFiles(): Promise<void> {
    const { files, crypto } = account.device;
    controller.current = new AbortController();
    const { signal } = controller.current;
    setPhase('picking');
    const directory = `${account.cacheDirectory}/import`;
    const documents = await files.pickDocuments(directory).catch(() => null);
    if (!documents) return setPhase('pickerFailed');

    const newItems = documents.map(({ name }): ImportItem => ({
      id: crypto.createUuid(),
      fileName: name,
      state: { status: 'waiting' },
    }));
    setItems((current) => [...newItems, ...current]);
    setPhase('importing');
    for (const [index, { id }] of newItems.entries())
      await importFile(id, documents[index], signal);
    await files.deletePath(directory).catch(reportBackgroundError);
    setPhase('idle');
  }

  return {
    items,
    importedCount: items.filter(({ state }) => state.status === 'imported').length,
    phase,
    pickFiles,
    cancelImport: () => controller.current?.abort(),
  };
}
