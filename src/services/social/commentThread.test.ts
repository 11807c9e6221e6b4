import { buildCommentThread, countRemainingCharacters } from './commentThread';
import { createComment, createUser } from '../../../dev/testing/socialFactories';

type Sources = Parameters<typeof buildCommentThread>[0];

function buildThread(sources: Partial<Sources>) {
  return buildCommentThread({
    driveId: 'drive',
    loadedComments: [],
    loadSequence: 5,
    changes: [],
    queuedEntries: [],
    viewer: createUser('alex_r'),
    ...sources,
  });
}

function createAddition(id: string, sequence: number, driveId = 'drive') {
  return { driveId, commentId: id, comment: createComment(id), sequence };
}

function createFailedEntry(id: string) {
  const draft = { body: 'Queued', createdAt: '2025-06-14T11:00:00Z', expectedCommentCount: 1 };
  const payload = { driveId: 'drive', draft };
  return { id, payload, sequence: 1, errorCode: null, hasFailedAttempt: true };
}

test('lists loaded, then live, then queued comments, oldest first', () => {
  const thread = buildThread({
    loadedComments: [createComment('second'), createComment('first')],
    changes: [createAddition('live', 6)],
    queuedEntries: [createFailedEntry('queued')],
  });

  expect(thread.map(({ id }) => id)).toEqual(['first', 'second', 'live', 'queued']);
});

test('shows a queued comment that the server already has once, as sent', () => {
  const thread = buildThread({
    loadedComments: [createComment('own')],
    queuedEntries: [createFailedEntry('own')],
  });

  expect(thread).toMatchObject([{ id: 'own', delivery: 'sent' }]);
});

test('drops a live comment that a later load no longer has', () => {
  expect(buildThread({ changes: [createAddition('hidden', 4)] })).toEqual([]);
});

test('drops a loaded comment that was deleted', () => {
  const deletion = { ...createAddition('deleted', 6), comment: null };

  expect(buildThread({ loadedComments: [createComment('deleted')], changes: [deletion] })).toEqual(
    [],
  );
});

test('shows a comment that was removed before the load and then restored', () => {
  const deletion = { ...createAddition('restored', 4), comment: null };

  const thread = buildThread({ loadedComments: [createComment('restored')], changes: [deletion] });

  expect(thread).toHaveLength(1);
});

test('ignores comments on other drives', () => {
  expect(buildThread({ changes: [createAddition('other', 6, 'otherDrive')] })).toEqual([]);
});

test('counts an emoji as one character and surrounding spaces as none', () => {
  expect(countRemainingCharacters(`  ${'🚗'.repeat(500)}\n`)).toBe(0);
});
