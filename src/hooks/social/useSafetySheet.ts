import { createContext } from 'react';

import type { ReportSubmission } from '../../api/safety';
import type { UserSummary } from '../../api/socialTypes';
import { useRequiredContext } from '../useRequiredContext';

export interface SafetyTarget extends Pick<ReportSubmission, 'targetType' | 'targetId'> {
  /** The target itself, or its author. */
  user: UserSummary;
  /** Leaves out the block action. */
  isBlocked?: boolean;
  /** Called once a report or a block has hidden the target, so that its screen can close. */
  onHidden?: () => void;
}

export const SafetySheetContext = createContext<((target: SafetyTarget) => void) | null>(null);

/** Returns the function that opens the report and block sheet. */
export function useOpenSafetySheet(): (target: SafetyTarget) => void {
  return useRequiredContext(SafetySheetContext, 'SafetySheetContext');
}

export function createUserTarget(user: UserSummary): SafetyTarget {
  return { targetType: 'user', targetId: user.id, user };
}
