import { createHistoryItems, type HistoryDrive } from './driveListItems';

function createItems(...drives: [month: string, isLocked: boolean][]) {
  return createHistoryItems(
    drives.map(
      ([month, isLocked], index) =>
        ({ id: `${index}`, startedAt: month, isLocked }) as HistoryDrive,
    ),
    (drive) => drive.startedAt,
  );
}

test('each month starts with a heading', () => {
  const items = createItems(['June', false], ['June', false], ['May', false]);

  expect(items.map(({ type }) => type)).toEqual(['month', 'drive', 'drive', 'month', 'drive']);
});

test('the upgrade prompt appears once, before the first locked drive', () => {
  const items = createItems(['June', false], ['June', true], ['May', true]);

  expect(items.map(({ type }) => type)).toEqual([
    'month',
    'drive',
    'upgrade',
    'drive',
    'month',
    'drive',
  ]);
});

test('the upgrade prompt splits a month into two groups', () => {
  const items = createItems(['June', false], ['June', false], ['June', true]);

  expect(items.filter(({ type }) => type === 'drive')).toMatchObject([
    { isFirstInGroup: true, isLastInGroup: false },
    { isFirstInGroup: false, isLastInGroup: true },
    { isFirstInGroup: true, isLastInGroup: true },
  ]);
});
