import type { Activity } from '../../api/socialTypes';
import type { Clock } from '../../platform/clock';
import { getLocalDate, getWeekStart } from '../../utils/calendar';

export type ActivityGroup = 'unread' | 'thisWeek' | 'earlier';

export interface GroupedActivity {
  activity: Activity;
  /** Set on the first item of each group. */
  startedGroup: ActivityGroup | null;
}

/**
 * `activities` is newest first. Items from `unreadSince` on stay in the unread group, although the
 * server reports them as read once the screen has shown them.
 */
export function groupActivities(
  activities: Activity[],
  unreadSince: string | null,
  clock: Clock,
): GroupedActivity[] {
  const timeZone = clock.getTimeZone();
  const weekStart = getWeekStart(getLocalDate(clock.getTimeMs(), timeZone));
  const groups = activities.map(({ createdAt, isUnread }): ActivityGroup => {
    if (isUnread || (unreadSince && Date.parse(createdAt) >= Date.parse(unreadSince))) {
      return 'unread';
    }
    return getLocalDate(createdAt, timeZone) >= weekStart ? 'thisWeek' : 'earlier';
  });
  return activities.map((activity, index) => ({
    activity,
    startedGroup: groups[index] === groups[index - 1] ? null : groups[index],
  }));
}

/** Returns the latest of the ISO 8601 timestamps unchanged, with the server's full precision. */
export function findLatestTimestamp(timestamps: (string | undefined)[]): string | undefined {
  return timestamps
    .filter((timestamp) => timestamp !== undefined)
    .sort((first, second) => Date.parse(second) - Date.parse(first))
    .at(0);
}
