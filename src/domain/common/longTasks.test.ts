import { getSubtaskOptions, processItems } from './longTasks';

test('maps the progress of a subtask to its range', async () => {
  const onProgress = jest.fn();

  await processItems(
    ['a', 'b'],
    getSubtaskOptions({ onProgress }, 0.5, 1),
    jest.fn(),
  );

  expect(onProgress.mock.calls).toEqual([[0.75], [1]]);
});

test('lets a timer run before the last of many items', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  await processItems(Array(501).fill('item'), {}, item => events.push(item));

  expect(events.slice(-2)).toEqual(['timer', 'item']);
});

test('rejects before the next item once aborted', async () => {
  const controller = new AbortController();

  const result = processItems(['a', 'b'], { signal: controller.signal }, () =>
    controller.abort(),
  );

  await expect(result).rejects.toThrow('Task aborted at index 1 of 2');
});
