import { type ReactNode, useState } from 'react';

import { SafetySheetContext, type SafetyTarget } from '../../hooks/social/useSafetySheet';
import { ReportSheet } from './ReportSheet';

/** Hosts the one report and block sheet, which has to outlive the row that a block removes. */
export function SafetySheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [target, setTarget] = useState<SafetyTarget | null>(null);
  return (
    <SafetySheetContext value={setTarget}>
      {children}
      {target && <ReportSheet target={target} onClose={() => setTarget(null)} />}
    </SafetySheetContext>
  );
}
