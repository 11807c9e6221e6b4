import { FakeClock } from '../../../dev/fakes/FakeClock';
import type { Activity } from '../../api/socialTypes';
import { findLatestTimestamp, groupActivities } from './activityGroups';
import { createUser } from '../../../dev/testing/socialFactories';

// Wednesday 27 August 2025. In Brisbane the week began on Sunday at 14:00 UTC.
const clock = new FakeClock('Australia/Brisbane', Date.parse('2025-08-27T02:00:00Z'));

function createActivity(createdAt: string, isUnread = false): Activity {
  const actor = createUser('mara_k');
  return { id: createdAt, kind: 'follow', actor, createdAt, isUnread, drive: null, comment: null };
}

test('starts a group at the first unread, this week’s and earlier item, in local time', () => {
  const activities = [
    createActivity('2025-08-27T01:00:00Z', true),
    createActivity('2025-08-26T01:00:00Z'),
    createActivity('2025-08-24T14:00:00Z'),
    createActivity('2025-08-24T13:59:00Z'),
  ];

  const groups = groupActivities(activities, null, clock).map((item) => item.startedGroup);

  expect(groups).toEqual(['unread', 'thisWeek', null, 'earlier']);
});

test('keeps an item in the unread group after the server marks it as read', () => {
  const activity = createActivity('2025-08-27T01:00:00Z');

  expect(groupActivities([activity], activity.createdAt, clock)[0].startedGroup).toBe('unread');
});

test('returns the latest timestamp with its microseconds', () => {
  const timestamps = ['2025-08-27T01:00:00Z', undefined, '2025-08-27T01:00:00.250125Z'];

  expect(findLatestTimestamp(timestamps)).toBe('2025-08-27T01:00:00.250125Z');
});
