import type { WithLock } from '../../hooks/useDrives';
import type { DriveListItem } from '../../models/drive';

export type HistoryDrive = WithLock<DriveListItem>;

export type HistoryItem =
  | { type: 'month'; key: string; title: string }
  | { type: 'upgrade'; key: string }
  | {
      type: 'drive';
      key: string;
      drive: HistoryDrive;
      isFirstInGroup: boolean;
      isLastInGroup: boolean;
    };

/**
 * Flattens the history for a virtualised list. A heading precedes each month and the upgrade
 * prompt precedes the first locked drive; the drives between them form a group.
 */
export function createHistoryItems(
  drives: HistoryDrive[],
  formatMonth: (drive: HistoryDrive) => string,
): HistoryItem[] {
  const months = drives.map(formatMonth);
  const startsMonth = (index: number) => months[index] !== months[index - 1];
  const startsLockedPart = (index: number) =>
    drives[index].isLocked && !drives[index - 1]?.isLocked;
  const startsGroup = (index: number) =>
    index === drives.length || startsMonth(index) || startsLockedPart(index);

  return drives.flatMap((drive, index) => {
    const items: HistoryItem[] = [];
    if (startsLockedPart(index)) items.push({ type: 'upgrade', key: 'upgrade' });
    if (startsMonth(index))
      items.push({ type: 'month', key: `month-${drive.id}`, title: months[index] });
    items.push({
      type: 'drive',
      key: drive.id,
      drive,
      isFirstInGroup: startsGroup(index),
      isLastInGroup: startsGroup(index + 1),
    });
    return items;
  });
}
